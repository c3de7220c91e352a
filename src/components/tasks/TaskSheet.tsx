import { useState } from 'react';
import * as z from 'zod';
import type { NamedSubject } from '../../../domain/subjects';
import { type Task, taskTitleSchema } from '../../../domain/tasks';
import { isoTime } from '../../../domain/time';
import { useForm } from '../../hooks/useForm';
import { useFormat, useWorkspace } from '../../hooks/useSession';
import { useSaveTaskMutation } from '../../store/subjectWorkApi';
import { ChoiceChips, DateField, Notice, Row, TextField } from '../common';
import { FormSheet } from '../FormSheet';
import { SubjectSearch } from '../notes/SubjectChooser';
import { SUBJECT_ICONS } from '../notes/SubjectLink';
import { AssigneeField } from './AssigneeField';

/** `other` is the port of a task on a vessel, or the vessel of a task on a port. */
const formSchema = z
  .object({
    title: taskTitleSchema,
    assigneeId: z.string().nullable(),
    onArrival: z.boolean(),
    time: z.string(),
    other: z.object({ id: z.string(), name: z.string() }).nullable(),
  })
  .refine(form => form.onArrival || form.time, { path: ['time'], error: 'Choose a date and time' })
  .refine(form => !form.onArrival || form.other, { path: ['other'] });

function otherOf({ subjectType, arrival }: Task) {
  if (!arrival) return null;
  return subjectType === 'vessel'
    ? { id: arrival.locode, name: arrival.portName }
    : { id: arrival.vesselId, name: arrival.vesselName };
}

interface Props {
  subject: NamedSubject;
  task?: Task;
  onClose(): void;
}

function useTaskForm({ subject: { subjectType, subjectId }, task, onClose }: Props) {
  const { user } = useWorkspace();
  const format = useFormat();
  const [saveTask] = useSaveTaskMutation();
  const arrivalWith = (otherId: string) =>
    subjectType === 'vessel'
      ? { vesselId: subjectId, locode: otherId }
      : { vesselId: otherId, locode: subjectId };

  return useForm({
    schema: formSchema,
    initialValues: {
      title: task?.title ?? '',
      assigneeId: task ? task.assigneeId : user.id,
      onArrival: !!task?.arrival,
      time: task?.dueAt ? format.toField(task.dueAt, 'datetime') : '',
      other: task ? otherOf(task) : null,
    },
    async onSubmit({ onArrival, time, other, ...plan }) {
      const due =
        onArrival && other
          ? { arrival: arrivalWith(other.id) }
          : { dueAt: isoTime(format.fromField(time)) };
      await saveTask({ id: task?.id, subjectType, subjectId, ...plan, ...due }).unwrap();
      onClose();
    },
  });
}

export function TaskSheet(props: Props) {
  const { subject, task, onClose } = props;
  const form = useTaskForm(props);
  const inUtc = useWorkspace().user.preferences.timeZone === 'utc';
  const [searching, setSearching] = useState(false);
  const { assigneeId, onArrival, time, other } = form.values;
  const otherType = subject.subjectType === 'vessel' ? 'port' : 'vessel';
  const dueChoices = [
    { value: false, label: 'At a set time' },
    {
      value: true,
      label: otherType === 'port' ? 'When she reaches a port' : 'When a vessel arrives',
    },
  ];

  return (
    <FormSheet
      title={`${task ? 'Edit task' : 'New task'} on ${subject.subjectName}`}
      form={form}
      onClose={onClose}
    >
      <TextField label="Title" placeholder="What is to be done?" {...form.field('title')} />
      <AssigneeField value={assigneeId} onChange={id => form.set('assigneeId', id)} />
      <ChoiceChips
        label="Due"
        choices={dueChoices}
        value={onArrival}
        onChange={value => form.set('onArrival', value)}
      />
      {onArrival ? (
        <Row
          icon={SUBJECT_ICONS[otherType]}
          title={other?.name ?? `Choose a ${otherType}`}
          caption="The due time follows her calculated ETA, and then her arrival."
          onPress={() => setSearching(true)}
        />
      ) : (
        <DateField
          label={`Due time (${inUtc ? 'UTC' : 'your local time'})`}
          mode="datetime"
          value={time}
          error={form.errorOf('time')}
          onChange={value => form.set('time', value)}
        />
      )}
      <Notice tone="error" text={form.errorOf('other') && `Choose the ${otherType} first`} />
      {searching && (
        <SubjectSearch
          type={otherType}
          onPick={({ subjectId: id, subjectName: name }) => form.set('other', { id, name })}
          onClose={() => setSearching(false)}
        />
      )}
    </FormSheet>
  );
}
