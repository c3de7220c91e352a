import { type FormikErrors, type FormikValues, useFormik } from 'formik';
import type * as z from 'zod';
import { messageOf } from '../services/failure';

interface Options<Values, Output> {
  /** The schema that the server checks too. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** What it throws becomes `failure`, and the typed values stay. */
  onSubmit(output: Output): unknown;
}

export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: Options<Values, Output>) {
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      const firstLast = issues.map(issue => [issue.path[0] ?? 'form', issue.message]).reverse();
      return Object.fromEntries(firstLast) as FormikErrors<Values>;
    },
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(messageOf(error));
      }
    },
  });

  const submit = () => void (formik.isSubmitting || formik.submitForm());
  const errorOf = (name: string) =>
    formik.touched[name] || formik.submitCount > 0
      ? (formik.errors[name] as string | undefined)
      : undefined;

  return {
    values: formik.values,
    dirty: formik.dirty,
    busy: formik.isSubmitting,
    /** The server's refusal, or a broken rule that belongs to no one field. */
    failure: (formik.status as string | undefined) ?? errorOf('form'),
    errorOf,
    submit,
    reset: () => formik.resetForm(),
    set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) =>
      void formik.setFieldValue(name, value),
    /** Props for a TextField. */
    field: (name: keyof Values & string) => ({
      value: String(formik.values[name] ?? ''),
      error: errorOf(name),
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      // An error under a field left empty would move the button that is being tapped.
      onBlur: () => void (formik.values[name] && formik.setFieldTouched(name)),
      onSubmitEditing: submit,
    }),
  };
}
