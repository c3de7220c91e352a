import { displayNameSchema } from '../../../domain/accounts';
import { TextField } from '../../components/common';
import { FormSheet } from '../../components/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useSession';
import { useChangeProfileMutation } from '../../store/accountApi';

export function NameSheet({ onClose }: { onClose(): void }) {
  const { displayName } = useWorkspace().user;
  const [changeProfile] = useChangeProfileMutation();
  const form = useForm({
    schema: displayNameSchema,
    initialValues: { displayName },
    onSubmit: change => changeProfile(change).unwrap().then(onClose),
  });
  return (
    <FormSheet title="Change name" form={form} onClose={onClose}>
      <TextField autoFocus label="Your name" autoComplete="name" {...form.field('displayName')} />
    </FormSheet>
  );
}
