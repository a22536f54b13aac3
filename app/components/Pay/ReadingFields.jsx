import { SwitchField, TextField } from '../common';

export default function ReadingFields({ form, isSplit }) {
  return (
    <>
      <TextField
        label="Your label for the employee number"
        placeholder="Such as Roster ref"
        hint="Only if it is an unusual one. You can also point at it afterwards."
        {...form.field('numberLabel')}
      />
      {isSplit && (
        <SwitchField
          label="Unnamed pages follow the person before"
          hint="For statements whose later pages name nobody. Pages follow only up to the length that most statements have."
          {...form.field('unnamedPagesFollow')}
        />
      )}
    </>
  );
}
