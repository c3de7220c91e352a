import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { NamedSubject, SubjectType } from '../../../domain/subjects';
import { foldName } from '../../../domain/text';
import { useAppDispatch } from '../../hooks/useStore';
import { readSavedSubjects, type SavedSubject } from '../../store/savedSubjects';
import { Button, Row, Section } from '../common';
import { SUBJECT_ICONS, useOpenSubject } from './SubjectLink';

const STEP = 25;

const REASONS: Record<SavedSubject['reason'], string> = {
  assigned: 'You have a task here',
  recent: 'Opened recently',
  listed: "On one of the team's lists",
};

interface Props {
  type?: SubjectType;
  /** Only names and locodes that hold this. */
  text?: string;
  /** By default, a tap opens the subject's notes. */
  onPick?(subject: NamedSubject): void;
}

/** The vessels and ports that open with no connection. */
export function SavedSubjects({ type, text = '', onPick }: Props) {
  const dispatch = useAppDispatch();
  const openNotes = useOpenSubject('notes');
  const [saved, setSaved] = useState<SavedSubject[]>([]);
  const [limit, setLimit] = useState(STEP);
  useFocusEffect(useCallback(() => void dispatch(readSavedSubjects()).then(setSaved), [dispatch]));

  const wanted = foldName(text);
  const found = saved.filter(
    ({ subjectType, subjectId, subjectName }) =>
      (!type || subjectType === type) &&
      foldName(`${subjectName} ${subjectType === 'port' ? subjectId : ''}`).includes(wanted),
  );
  if (found.length === 0) return null;
  return (
    <Section title="Saved on this device">
      {found.slice(0, limit).map(({ subjectType, subjectId, subjectName, reason }) => (
        <Row
          key={subjectId}
          icon={SUBJECT_ICONS[subjectType]}
          title={subjectName}
          caption={REASONS[reason]}
          onPress={() => (onPick ?? openNotes)({ subjectType, subjectId, subjectName })}
        />
      ))}
      {found.length > limit && (
        <Button kind="plain" label="Show more" onPress={() => setLimit(limit + STEP)} />
      )}
    </Section>
  );
}
