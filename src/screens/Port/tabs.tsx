import type { ComponentType } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PortDetail } from '../../../domain/ports/port';
import { TRAFFIC_LABELS, trafficViewSchema } from '../../../domain/ports/traffic';
import type { NamedSubject } from '../../../domain/subjects';
import { PortBunkers } from '../../components/bunkers/PortBunkers';
import type { Choice } from '../../components/common';
import { SubjectNotes } from '../../components/notes/SubjectNotes';
import { SubjectContacts } from '../../components/records/SubjectContacts';
import { SubjectDocuments } from '../../components/records/SubjectDocuments';
import { SubjectTasks } from '../../components/tasks/SubjectTasks';
import { READING_WIDTH, space } from '../../styles';
import { DetailsTab } from './DetailsTab';
import { ExpectedTab } from './ExpectedTab';
import { TrafficTab } from './TrafficTab';

interface PanelProps {
  port: PortDetail;
  subject: NamedSubject;
}

const scrolling = (Content: ComponentType<PanelProps>) =>
  function ScrollingPanel(props: PanelProps) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Content {...props} />
      </ScrollView>
    );
  };

export const PORT_TABS: (Choice<string> & { Panel: ComponentType<PanelProps> })[] = [
  ...trafficViewSchema.options.map(view => ({
    value: view,
    label: TRAFFIC_LABELS[view],
    Panel: ({ port }: PanelProps) => <TrafficTab port={port} view={view} />,
  })),
  { value: 'expected', label: 'Expected', Panel: ExpectedTab },
  { value: 'bunkers', label: 'Bunkers', Panel: scrolling(PortBunkers) },
  { value: 'notes', label: 'Notes', Panel: scrolling(SubjectNotes) },
  { value: 'tasks', label: 'Tasks', Panel: scrolling(SubjectTasks) },
  { value: 'documents', label: 'Documents', Panel: scrolling(SubjectDocuments) },
  { value: 'contacts', label: 'Contacts', Panel: scrolling(SubjectContacts) },
  { value: 'details', label: 'Details', Panel: scrolling(DetailsTab) },
];

const styles = StyleSheet.create({
  content: { maxWidth: READING_WIDTH, gap: space.gutter, padding: space.gutter },
});
