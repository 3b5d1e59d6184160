import { Refusal } from '@workshop/core/api/answer';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toast } from './prompts';

/** An `onError` that puts the server's objections beside a form's fields, or else in a toast. */
export const showRefusal =
  <Values extends FieldValues>(form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>) =>
  (error: Error) => {
    const fields = Object.entries((error instanceof Refusal && error.fields) || {});
    const onForm = fields.filter(([name]) => form.getValues(name as FieldPath<Values>) !== undefined);
    for (const [name, message] of onForm) {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    if (onForm.length === 0) toast(error.message, { tone: 'urgent' });
  };
