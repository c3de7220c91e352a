import { ROLE_LABELS } from '../../../domain/teams';
import { Avatar, type IconName, Pill, Row, Section } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { useUnsentWork } from '../../hooks/useUnsentWork';

const ENTRIES = {
  TeamFeed: {
    icon: 'message-text-outline',
    title: 'Team feed',
    caption: 'The latest notes and photos',
  },
  Tasks: { icon: 'clipboard-check-outline', title: 'Tasks', caption: "Yours and the team's" },
  TeamSettings: {
    icon: 'account-multiple-outline',
    title: 'Team settings',
    caption: 'Members and invitations',
  },
  TeamFields: {
    icon: 'form-textbox',
    title: 'Team fields',
    caption: 'Your own data on vessels and ports',
  },
  Support: { icon: 'lifebuoy', title: 'Support chat', caption: 'Ask the support desk' },
  Settings: { icon: 'cog-outline', title: 'Settings', caption: 'Notifications, units and account' },
} satisfies Record<string, { icon: IconName; title: string; caption: string }>;

export function MoreScreen() {
  const { user, team, isAdmin } = useWorkspace();
  const { navigate } = useScreenNavigation();
  const { queued } = useUnsentWork();
  const entry = (screen: keyof typeof ENTRIES) => ({
    ...ENTRIES[screen],
    onPress: () => navigate(screen),
  });

  return (
    <Screen title="More" subtitle={user.displayName}>
      <Row
        leading={<Avatar name={team.name} />}
        title={team.name}
        caption={`${ROLE_LABELS[team.role]} · Switch team`}
        onPress={() => navigate('Teams')}
      />
      <Section title="Work">
        <Row
          {...entry('TeamFeed')}
          detail={queued > 0 && <Pill tone="warning" label={`${queued} unsent`} />}
        />
        <Row {...entry('Tasks')} />
      </Section>
      {isAdmin && (
        <Section title="Admin">
          <Row {...entry('TeamSettings')} />
          <Row {...entry('TeamFields')} />
        </Section>
      )}
      <Section title="You">
        <Row {...entry('Support')} />
        <Row {...entry('Settings')} />
      </Section>
    </Screen>
  );
}
