import type { Formatter } from '../../../domain/format';
import type { Task } from '../../../domain/tasks';
import { IconButton, Pill, type TableColumn } from '../../components/common';
import { useOpenSubject } from '../../components/notes/SubjectLink';
import { useCompleteTask, useTaskState } from '../../components/tasks/taskState';
import { useFormat } from '../../hooks/useSession';

function basisOf({ arrival, dueAt, dueBasis }: Task): string {
  if (!arrival) return 'Set time';
  const call = `${arrival.vesselName} at ${arrival.portName}`;
  if (dueBasis === 'arrived') return `Arrival of ${call}`;
  return dueAt ? `Calculated ETA of ${call}` : `No ETA yet for ${call}`;
}

const StatePill = ({ task }: { task: Task }) => <Pill {...useTaskState(task)} />;

function CompleteButton({ task }: { task: Task }) {
  return (
    <IconButton
      label={`Complete ${task.title}`}
      icon="check-circle-outline"
      disabled={!useTaskState(task).open}
      onPress={useCompleteTask(task)}
    />
  );
}

const textColumn = (
  title: string,
  grow: number,
  text: (task: Task) => string | null,
): TableColumn<Task> => ({ key: title, title, grow, cell: text, sortBy: text });

const columnsIn = (format: Formatter): TableColumn<Task>[] => [
  textColumn('Task', 3, task => task.title),
  textColumn('Vessel or port', 1.5, task => task.subjectName),
  textColumn('Assignee', 1.5, task => task.assigneeName),
  {
    ...textColumn('Due', 1.4, task => task.dueAt),
    cell: task => task.dueAt && format.dateTime(task.dueAt),
  },
  textColumn('Follows', 2.6, basisOf),
  { key: 'state', title: 'State', grow: 1.2, cell: task => <StatePill task={task} /> },
];

export const useTaskTable = () => ({
  columns: columnsIn(useFormat()),
  onOpen: useOpenSubject('tasks'),
  control: (task: Task) => <CompleteButton task={task} />,
});
