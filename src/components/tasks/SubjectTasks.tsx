import { useState } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import type { Task } from '../../../domain/tasks';
import { MINUTE } from '../../../domain/time';
import { useRefreshEvery } from '../../hooks/useScreen';
import { useTasksInfiniteQuery } from '../../store/subjectWorkApi';
import { Section, useItems } from '../common';
import { PanelList } from '../notes/PanelList';
import { TaskCard } from './TaskCard';
import { TaskSheet } from './TaskSheet';

const EMPTY = {
  icon: 'clipboard-check-outline',
  title: 'No open tasks',
  text: 'Plan work for a set time, or for when the ship arrives.',
} as const;

const renderTask = (task: Task) => <TaskCard task={task} />;

export function SubjectTasks({ subject }: { subject: NamedSubject }) {
  const open = useTasksInfiniteQuery(subject, useRefreshEvery(MINUTE));
  const done = useTasksInfiniteQuery({ ...subject, status: 'done' });
  const anyDone = useItems(done).length > 0;
  const [adding, setAdding] = useState(false);
  const create = { label: 'Add task', onPress: () => setAdding(true) };

  return (
    <>
      <PanelList
        query={open}
        what="The task list"
        create={create}
        empty={EMPTY}
        renderItem={renderTask}
      />
      {anyDone && (
        <Section title="Completed">
          <PanelList query={done} what="The task list" renderItem={renderTask} />
        </Section>
      )}
      {adding && <TaskSheet subject={subject} onClose={() => setAdding(false)} />}
    </>
  );
}
