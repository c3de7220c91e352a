import { useState } from 'react';
import { NotificationSetting } from '../../components/alerts/NotificationSetting';
import { Row, Section } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { LeavingRows } from './LeavingRows';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { UnitChoices } from './UnitChoices';

export function SettingsScreen() {
  const { user } = useWorkspace();
  const { navigate } = useScreenNavigation();
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = () => setEditing(undefined);

  return (
    <Screen title="Settings" subtitle={user.email}>
      <Section title="Notifications">
        <NotificationSetting />
      </Section>
      <Section title="Units">
        <UnitChoices />
      </Section>
      <Section title="Account">
        <Row
          icon="account-outline"
          title="Name"
          caption={user.displayName}
          onPress={() => setEditing('name')}
        />
        <Row
          icon="key-outline"
          title="Password"
          caption={user.hasPassword ? 'Change or reset it' : 'Not set. You sign in with a code.'}
          onPress={() => setEditing('password')}
        />
        <LeavingRows />
      </Section>
      <Section title="Roadstead">
        <Row
          icon="information-outline"
          title="About"
          caption="Data credits and licences"
          onPress={() => navigate('About')}
        />
      </Section>
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
