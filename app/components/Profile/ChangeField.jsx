import { isBuiltIn, isMasked } from '../../../core/profile/rules';
import { SPACING } from '../../constants';
import { labelOf } from '../../utils/profile';
import { Button, Stack, TextField } from '../common';
import CustomField from '../CustomFields/CustomField';
import ProfileField from './ProfileField';

// Keyboards and browsers would otherwise remember what is typed.
const UNREMEMBERED = { autoComplete: 'off', autoCorrect: false, spellCheck: false };

// A field of the change form, from `partsOf`. A masked value cannot be edited, only typed anew.
export default function ChangeField({ section, field, input, repeat, masked }) {
  const label = labelOf(field);
  const { value, onChange } = input;
  const isHidden = masked !== undefined;

  if (isHidden && (value === null || isMasked(value))) {
    const change = (
      <Button
        title="Change"
        label={`Change ${label}`}
        variant="plain"
        size="small"
        style={{ marginEnd: SPACING.xs }}
        onPress={() => onChange('')}
      />
    );
    const hint = value ? 'As you asked before.' : undefined;
    return (
      <TextField
        {...input}
        {...{ label, hint }}
        required={field.required}
        value={value ?? masked}
        readOnly
        trailing={change}
      />
    );
  }

  const draw = (definition, props) =>
    isBuiltIn(section) ? (
      <ProfileField section={section} field={field.key} {...props} />
    ) : (
      <CustomField definition={definition} {...(isHidden && UNREMEMBERED)} {...props} />
    );
  return (
    <Stack gap="lg">
      {draw(field, input)}
      {!!repeat &&
        draw({ ...field, label: `${label} again`, help: 'Type it twice, to catch a slip.' }, repeat)}
      {!!masked && (
        <Button
          title={`Keep ${masked}`}
          label={`Keep ${masked} as ${label}`}
          icon="arrow-undo-outline"
          variant="plain"
          size="small"
          style={{ alignSelf: 'flex-start', marginVertical: -SPACING.sm }}
          onPress={() => onChange(null)}
        />
      )}
    </Stack>
  );
}
