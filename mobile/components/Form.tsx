import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from './changedFields';
import { SwitchRow } from './ListRow';
import { Segmented, type ChoiceProps } from './Segmented';
import { Select, type SelectProps } from './Select';
import { PasswordField, TextField, type TextFieldProps } from './TextField';

/** A form checked by a zod schema, usually the one that the server checks the same request with. */
export function useSchemaForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  'use no memo';
  const [opened] = useState<FieldValues>(defaultValues);
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submitting = useRef(false);
  // A busy button ignores a second press, but the keyboard's Enter does not.
  const handleSubmit: typeof form.handleSubmit = (onValid, onInvalid) => (event) => {
    if (submitting.current) return Promise.resolve(undefined);
    submitting.current = true;
    return form
      .handleSubmit(
        onValid,
        onInvalid,
      )(event)
      .finally(() => (submitting.current = false));
  };
  // `useForm` changes one object in place, which the React Compiler would take for no change. So this is a copy.
  return {
    ...form,
    handleSubmit,
    /** What a form that edits a record sends: of the submitted values, only those that its user changed. */
    changesIn: (submitted: Output, together?: (keyof Input & string)[]) =>
      changedFields({ opened, typed: form.getValues() }, submitted, together),
  };
}

interface Bound<Values extends FieldValues, Output> {
  /** Can be left out under a `FormProvider`. */
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange'>;

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  password,
  ...props
}: Bound<Values, Output> & Unbound<TextFieldProps> & { password?: boolean }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Input = password ? PasswordField : TextField;
  return (
    <Input
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

/** A time of day. The keypad has no colon, so it is typed as 9.15 or 0915. */
export function FormTime<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Unbound<TextFieldProps>,
) {
  return <FormText {...props} inputMode="decimal" />;
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<SelectProps<string | number>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSegmented<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<ChoiceProps<string | number>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Segmented {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & { label: string; detail?: string; last?: boolean; disabled?: boolean }) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}
