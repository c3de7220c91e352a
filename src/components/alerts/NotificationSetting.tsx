import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useFailureBanner } from '../../hooks/useBanner';
import { useWorkspace } from '../../hooks/useSession';
import { usePlatform } from '../../services/platform';
import type { PushChannel } from '../../services/pushChannel';
import { readStored, writeStored } from '../../services/storage';
import { useChangeProfileMutation } from '../../store/accountApi';
import { Notice, PermissionPrompt, Row, Toggle } from '../common';

const TITLE = 'System notifications';
/** Opting in belongs to the account, but each device gives its own permission. */
const PERMITTED_HERE = 'notifications permitted';

function Denied() {
  const onPhone = usePlatform().kind === 'phone';
  return (
    <Notice
      tone="warning"
      title="Notifications are blocked"
      text={`Allow them in ${onPhone ? "the phone's" : "this site's"} settings. Alerts still appear in the Alerts tab.`}
      action={
        onPhone ? { label: 'Open settings', onPress: () => Linking.openSettings() } : undefined
      }
    />
  );
}

function OptIn({ push }: { push: PushChannel }) {
  const { preferences } = useWorkspace().user;
  const [changeProfile] = useChangeProfileMutation();
  const showFailure = useFailureBanner();
  const [permitted, setPermitted] = useState<boolean>();
  const [asking, setAsking] = useState(false);
  useEffect(() => void readStored<boolean>(PERMITTED_HERE).then(setPermitted), []);

  const choose = (notifications: boolean) =>
    changeProfile({ preferences: { notifications } }).unwrap();

  async function register() {
    setAsking(false);
    const given = await push.register();
    setPermitted(given);
    await writeStored(PERMITTED_HERE, given);
    if (given) await choose(true);
  }

  return (
    <>
      <Row
        icon="bell-outline"
        title={TITLE}
        caption="Shown while Roadstead is running. For other times, have a rule send e-mail."
        controls={
          <Toggle
            label={TITLE}
            value={preferences.notifications && permitted === true}
            onChange={on => (on ? setAsking(true) : choose(false).catch(showFailure))}
          />
        }
      />
      {permitted === false && <Denied />}
      {asking && (
        <PermissionPrompt
          icon="bell-ring-outline"
          title="Allow notifications"
          reason="Roadstead notifies you only when one of your own alert rules fires."
          onContinue={() => register().catch(showFailure)}
          onDecline={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function NotificationSetting() {
  const { push } = usePlatform();
  if (push) return <OptIn push={push} />;
  return (
    <Row
      icon="bell-off-outline"
      title={TITLE}
      caption="Not available in this build. Alerts appear in the Alerts tab, as a banner while Roadstead is open, and by e-mail when a rule asks."
    />
  );
}
