import { useRef } from 'react';
import * as z from 'zod';
import { signInStartSchema } from '../../../domain/accounts';
import { Button, Column, Notice, TextField } from '../../components/common';
import { WelcomeFrame } from '../../components/WelcomeFrame';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { usePlatform } from '../../services/platform';
import { useSendCodeMutation } from '../../store/accountApi';
import { serverChosen } from '../../store/session';

export type Method = 'code' | 'password';

interface Props {
  email: string;
  onNext(step: { email: string; method: Method }): void;
}

// People paste the web app's address, or leave the scheme out.
const ADDRESS = /^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(?:\/.*)?$/;

const schema = signInStartSchema.extend({
  serverUrl: z
    .string()
    .trim()
    .toLowerCase()
    .regex(ADDRESS, "Enter your server's address, such as fleet.example.com")
    .transform(text => text.replace(ADDRESS, (_, scheme = 'https://', host) => scheme + host)),
});

export function AddressStep({ email, onNext }: Props) {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const askForServer = !usePlatform().serverUrl;
  const [sendCode] = useSendCodeMutation();
  const method = useRef<Method>('code');
  const form = useForm({
    schema,
    initialValues: { email, serverUrl },
    async onSubmit(values) {
      dispatch(serverChosen(values.serverUrl));
      if (method.current === 'code') await sendCode(values.email).unwrap();
      onNext({ email: values.email, method: method.current });
    },
  });
  const continueWith = (chosen: Method) => () => {
    method.current = chosen;
    form.submit();
  };

  return (
    <WelcomeFrame title="Sign in">
      {askForServer && (
        <TextField
          label="Server address"
          placeholder="fleet.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('serverUrl')}
        />
      )}
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
        onSubmitEditing={continueWith('code')}
      />
      <Notice tone="error" text={form.failure} />
      <Column gap="sm">
        <Button label="Send me a code" busy={form.busy} onPress={continueWith('code')} />
        <Button kind="plain" label="Use a password" onPress={continueWith('password')} />
      </Column>
    </WelcomeFrame>
  );
}
