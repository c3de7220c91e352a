import { type DateInputProps, usePlatform } from '../../services/platform';
import { FieldFrame } from './TextField';

interface Props extends DateInputProps {
  error?: string;
  hint?: string;
}

export function DateField({ error, hint, ...input }: Props) {
  const { DateInput } = usePlatform();
  return (
    <FieldFrame label={input.label} error={error} hint={hint}>
      <DateInput {...input} />
    </FieldFrame>
  );
}
