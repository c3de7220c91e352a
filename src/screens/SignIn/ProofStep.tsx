import * as z from 'zod';
import { codeSchema, passwordSchema } from '../../../domain/accounts';
import { Button, Column, Notice, TextField, Txt } from '../../components/common';
import { WelcomeFrame } from '../../components/WelcomeFrame';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import { messageOf } from '../../services/failure';
import { useSendCodeMutation, useVerifyMutation } from '../../store/accountApi';
import { signedIn } from '../../store/session';
import type { Method } from './AddressStep';

interface Props {
  email: string;
  method: Method;
  /** With no method, back to the e-mail address. */
  onMethod(method?: Method): void;
}

export function ProofStep({ email, method, onMethod }: Props) {
  const dispatch = useAppDispatch();
  const [verify] = useVerifyMutation();
  const [sendCode, sending] = useSendCodeMutation();
  const byCode = method === 'code';
  const form = useForm({
    schema: z.object({ secret: byCode ? codeSchema : passwordSchema }),
    initialValues: { secret: '' },
    onSubmit: async ({ secret }) =>
      dispatch(signedIn(await verify({ email, [method]: secret }).unwrap())),
  });

  async function sendNewCode() {
    if ((await sendCode(email)).error) return;
    form.reset();
    onMethod('code');
  }

  return (
    <WelcomeFrame title={byCode ? 'Check your e-mail' : 'Enter your password'}>
      <Txt quiet>{byCode ? `We have written to ${email}. The code lasts 10 minutes.` : email}</Txt>
      {byCode ? (
        <TextField
          autoFocus
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          {...form.field('secret')}
        />
      ) : (
        <TextField
          autoFocus
          secureTextEntry
          label="Password"
          autoCapitalize="none"
          autoComplete="current-password"
          {...form.field('secret')}
        />
      )}
      <Notice tone="error" text={sending.error ? messageOf(sending.error) : form.failure} />
      {sending.isSuccess && !form.failure && (
        <Notice tone="good" text="A new code is on its way." />
      )}
      <Column gap="sm">
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        <Button
          kind="plain"
          label={byCode ? 'Send a new code' : 'Forgot it? Get a code'}
          busy={sending.isLoading}
          onPress={sendNewCode}
        />
        <Button kind="plain" label="Use another address" onPress={() => onMethod()} />
      </Column>
    </WelcomeFrame>
  );
}
