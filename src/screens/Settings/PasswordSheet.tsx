import { passwordChangeSchema } from '../../../domain/accounts';
import { Button, Notice, TextField, Txt } from '../../components/common';
import { FormSheet } from '../../components/FormSheet';
import { useBanner } from '../../hooks/useBanner';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useSession';
import { messageOf } from '../../services/failure';
import { useSendCodeMutation, useSetPasswordMutation } from '../../store/accountApi';

const firstPasswordSchema = passwordChangeSchema.omit({ code: true });

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { email, hasPassword } = useWorkspace().user;
  const [setPassword] = useSetPasswordMutation();
  const [sendCode, sending] = useSendCodeMutation();
  const showBanner = useBanner();
  const form = useForm({
    schema: hasPassword ? passwordChangeSchema : firstPasswordSchema,
    initialValues: { password: '', code: '' },
    async onSubmit(change) {
      await setPassword(change).unwrap();
      showBanner({ title: 'Password saved' });
      onClose();
    },
  });

  return (
    <FormSheet
      title={hasPassword ? 'Change password' : 'Set a password'}
      form={form}
      onClose={onClose}
    >
      {hasPassword && (
        <>
          <Txt variant="small" quiet>
            A code sent to {email} confirms that it is you. Your other devices will be signed out.
          </Txt>
          <Button
            kind="secondary"
            label="Send me a code"
            busy={sending.isLoading}
            onPress={() => sendCode(email)}
          />
          <Notice tone="error" text={sending.error && messageOf(sending.error)} />
          {sending.isSuccess && <Notice tone="good" text="The code is on its way." />}
          <TextField
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            {...form.field('code')}
          />
        </>
      )}
      <TextField
        secureTextEntry
        label="New password"
        hint="At least 10 characters"
        autoCapitalize="none"
        autoComplete="new-password"
        {...form.field('password')}
      />
    </FormSheet>
  );
}
