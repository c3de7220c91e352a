import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SubjectType } from '../../../domain/subjects';
import { EmptyState } from '../../components/common';
import { SavedSubjects } from '../../components/notes/SavedSubjects';
import { READING_WIDTH, space } from '../../styles';

interface Props {
  type: SubjectType;
  text: string;
  controls: ReactNode;
}

export function Offline({ type, text, controls }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {controls}
      <EmptyState
        icon="cloud-off-outline"
        title="Search needs a connection"
        text={`Until it is back, you can open the ${type}s that are saved on this device.`}
      />
      <SavedSubjects type={type} text={text} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: READING_WIDTH, gap: space.gutter, padding: space.gutter },
});
