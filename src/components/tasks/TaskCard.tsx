import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeDue, type Task } from '../../../domain/tasks';
import { useFailureBanner } from '../../hooks/useBanner';
import { useFormat, useWorkspace } from '../../hooks/useSession';
import { useDeleteTaskMutation, useReopenTaskMutation } from '../../store/subjectWorkApi';
import { Button, Card, Icon, IconButton, type IconName, Inline, Pill, Txt } from '../common';
import { CardActions } from '../notes/CardActions';
import { DeleteButton } from '../notes/DeleteButton';
import { SubjectLink } from '../notes/SubjectLink';
import { TaskSheet } from './TaskSheet';
import { useCompleteTask, useTaskState } from './taskState';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline style={styles.top}>
      <Icon name={icon} size={18} />
      <Txt variant="small" quiet style={styles.words}>
        {text}
      </Txt>
    </Inline>
  );
}

function OwnerButtons({ task }: { task: Task }) {
  const [deleteTask] = useDeleteTaskMutation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <IconButton label="Edit task" icon="pencil-outline" onPress={() => setEditing(true)} />
      <DeleteButton
        noun="task"
        warning="It will be removed for the whole team. Any note that completed it stays."
        onConfirm={() => deleteTask(task.id).unwrap()}
      />
      {editing && <TaskSheet subject={task} task={task} onClose={() => setEditing(false)} />}
    </>
  );
}

function TaskActions({ task, open }: { task: Task; open: boolean }) {
  const { user, isAdmin } = useWorkspace();
  const complete = useCompleteTask(task);
  const [reopenTask] = useReopenTaskMutation();
  const showFailure = useFailureBanner();
  const owns = isAdmin || task.createdBy === user.id;
  const mayReopen = !!task.completedAt && (owns || task.completedBy === user.id);
  if (!open && !owns && !mayReopen) return null;

  const reopen = () => reopenTask(task.id).unwrap().catch(showFailure);
  const lead = open ? (
    <Button kind="secondary" icon="check" label="Complete" onPress={complete} />
  ) : (
    mayReopen && <Button kind="secondary" label="Reopen" onPress={reopen} />
  );
  return <CardActions lead={lead}>{owns && <OwnerButtons task={task} />}</CardActions>;
}

export function TaskCard({ task, showSubject }: { task: Task; showSubject?: boolean }) {
  const format = useFormat();
  const { open, ...pill } = useTaskState(task);
  const person = task.completedAt
    ? `Done by ${task.completedByName}, ${format.dateTime(task.completedAt)}`
    : (task.assigneeName ?? 'Not assigned');

  return (
    <Card role="article">
      <Inline style={styles.top}>
        <Txt selectable variant="row" style={styles.words}>
          {task.title}
        </Txt>
        <Pill {...pill} />
      </Inline>
      {showSubject && <SubjectLink subject={task} tab="tasks" />}
      <Fact icon="clock-outline" text={describeDue(task, format.dateTime)} />
      <Fact icon="account-outline" text={person} />
      <TaskActions task={task} open={open} />
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, words: { flex: 1 } });
