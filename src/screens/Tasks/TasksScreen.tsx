import { useState } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import type { Task } from '../../../domain/tasks';
import { MINUTE } from '../../../domain/time';
import { EmptyState, PagedList, TabChips } from '../../components/common';
import { SubjectChooser } from '../../components/notes/SubjectChooser';
import { Screen } from '../../components/Screen';
import { TaskCard } from '../../components/tasks/TaskCard';
import { TaskSheet } from '../../components/tasks/TaskSheet';
import { useRefreshEvery, useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useWorkspace } from '../../hooks/useSession';
import { useTasksInfiniteQuery } from '../../store/subjectWorkApi';
import { useTaskTable } from './useTaskTable';

const VIEWS = [
  { value: 'mine', label: 'My tasks', none: 'Nothing is assigned to you' },
  { value: 'team', label: 'Whole team', none: 'No open tasks' },
  { value: 'done', label: 'Completed', none: 'No completed tasks yet' },
];

export function TasksScreen() {
  const { user, team } = useWorkspace();
  const { setParams } = useScreenNavigation<'Tasks'>();
  const tab = useScreenParams<'Tasks'>()?.tab;
  const view = VIEWS.find(({ value }) => value === tab) ?? VIEWS[0];
  const query = useTasksInfiniteQuery(
    {
      assigneeId: view.value === 'mine' ? user.id : undefined,
      status: view.value === 'done' ? 'done' : undefined,
    },
    useRefreshEvery(MINUTE),
  );
  const [choosing, setChoosing] = useState(false);
  const [subject, setSubject] = useState<NamedSubject>();
  const add = { label: 'Add task', onPress: () => setChoosing(true) };

  return (
    <Screen fill title="Tasks" subtitle={team.name} actions={[{ ...add, icon: 'plus' }]}>
      <PagedList<Task>
        query={query}
        what="The task list"
        keyOf={task => task.id}
        renderCard={task => <TaskCard task={task} showSubject />}
        table={useTaskTable()}
        header={
          <TabChips
            label="Whose tasks"
            choices={VIEWS}
            value={view.value}
            onChange={value => setParams({ tab: value })}
          />
        }
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            title={view.none}
            text="Plan work on a vessel or port, for a set time or for when the ship arrives."
            action={add}
          />
        }
      />
      {choosing && (
        <SubjectChooser
          title="What is the task about?"
          onPick={setSubject}
          onClose={() => setChoosing(false)}
        />
      )}
      {subject && <TaskSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </Screen>
  );
}
