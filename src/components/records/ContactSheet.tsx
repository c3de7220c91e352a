import { type Contact, contactDetailsSchema } from '../../../domain/records';
import type { Subject } from '../../../domain/subjects';
import { useForm } from '../../hooks/useForm';
import { useSaveContactMutation } from '../../store/subjectWorkApi';
import { TextField } from '../common';
import { FormSheet } from '../FormSheet';

interface Props {
  subject: Subject;
  contact?: Contact;
  onClose(): void;
}

export function ContactSheet({ subject, contact, onClose }: Props) {
  const [saveContact] = useSaveContactMutation();
  const { name = '', role = '', phone = '', email = '' } = contact ?? {};
  const form = useForm({
    schema: contactDetailsSchema,
    initialValues: { name, role, phone, email },
    async onSubmit(details) {
      await saveContact({ ...subject, ...details, id: contact?.id }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet title={contact ? 'Edit contact' : 'New contact'} form={form} onClose={onClose}>
      <TextField label="Name" autoFocus autoCapitalize="words" {...form.field('name')} />
      <TextField label="Role" placeholder="Port agent, master, surveyor" {...form.field('role')} />
      <TextField
        label="Phone"
        hint="With the country code, so that it works from any port"
        inputMode="tel"
        {...form.field('phone')}
      />
      <TextField
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
    </FormSheet>
  );
}
