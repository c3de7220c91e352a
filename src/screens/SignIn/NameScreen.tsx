import { displayNameSchema } from '../../../domain/accounts';
import { Button, Notice, TextField } from '../../components/common';
import { WelcomeFrame } from '../../components/WelcomeFrame';
import { useForm } from '../../hooks/useForm';
import { useChangeProfileMutation } from '../../store/accountApi';

export function NameScreen() {
  const [changeProfile] = useChangeProfileMutation();
  const form = useForm({
    schema: displayNameSchema,
    initialValues: { displayName: '' },
    onSubmit: change => changeProfile(change).unwrap(),
  });
  return (
    <WelcomeFrame title="Welcome aboard">
      <TextField
        autoFocus
        label="Your name"
        hint="Colleagues see it on your notes and tasks."
        autoComplete="name"
        {...form.field('displayName')}
      />
      <Notice tone="error" text={form.failure} />
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
    </WelcomeFrame>
  );
}
