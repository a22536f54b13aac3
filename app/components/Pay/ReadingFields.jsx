import { SwitchField, TextField } from '../common';

export default function ReadingFields({ form, isSplit }) {
  return (
    <>
      <TextField
        label="Your label for the employee number"
        placeholder="Such as Works number"
        hint="Only if it is not Employee No, Employee ID or Staff number."
        {...form.field('numberLabel')}
      />
      {isSplit && (
        <SwitchField
          label="Unnamed pages follow the person before"
          hint="For statements whose later pages name nobody. A closing page of totals would follow too, so look at the last entry."
          {...form.field('unnamedPagesFollow')}
        />
      )}
    </>
  );
}
