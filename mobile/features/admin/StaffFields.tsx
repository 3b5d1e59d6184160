import { roles } from '@workshop/core/api/route';
import { roleNames } from '@workshop/core/people/roles';
import { FormSegmented, FormText } from '../../components';

const roleOptions = roles.map((role) => ({ value: role, label: roleNames[role] }));

/** Needs a `FormProvider` above it. */
export function StaffFields() {
  return (
    <>
      <FormText name="displayName" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormText
        name="email"
        label="E-mail"
        hint="They sign in with this."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormSegmented name="role" label="Role" options={roleOptions} />
      <FormText
        name="plannerCode"
        label="Planner code"
        hint="Optional. Your DMS’s number or initials for them, so that imported jobs reach them."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

export function GivenPasswordField({ label }: { label: string }) {
  return (
    <FormText
      password
      name="password"
      label={label}
      hint="At least 10 characters. Tell them in person; they can change it in Settings."
      autoComplete="new-password"
    />
  );
}
