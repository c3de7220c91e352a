import { StyleSheet } from 'react-native';
import type { NamedSubject, Subject, SubjectType } from '../../../domain/subjects';
import { useScreenNavigation } from '../../hooks/useScreen';
import { space, TOUCH_TARGET, usePalette } from '../../styles';
import { Icon, type IconName, Touch, Txt } from '../common';

export const SUBJECT_ICONS: Record<SubjectType, IconName> = {
  vessel: 'ferry',
  port: 'anchor',
  list: 'view-list-outline',
};

export function useOpenSubject(tab: 'notes' | 'tasks'): (subject: Subject) => void {
  const { navigate } = useScreenNavigation();
  return ({ subjectType, subjectId }) =>
    subjectType === 'port'
      ? navigate('Port', { locode: subjectId, tab })
      : navigate(subjectType === 'vessel' ? 'Vessel' : 'ListDetail', { id: subjectId, tab });
}

export function SubjectLink({ subject, tab }: { subject: NamedSubject; tab: 'notes' | 'tasks' }) {
  const open = useOpenSubject(tab);
  const { link } = usePalette();
  return (
    <Touch role="link" onPress={() => open(subject)} style={styles.link}>
      <Icon name={SUBJECT_ICONS[subject.subjectType]} size={18} colour={link} />
      <Txt variant="label" colour={link} numberOfLines={1} style={styles.name}>
        {subject.subjectName}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
  },
  name: { flexShrink: 1 },
});
