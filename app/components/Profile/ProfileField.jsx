import { FAMILY_RELATIONSHIPS, FIELD_LABELS } from '../../../core/profile/rules';
import useCompanyTime from '../../hooks/useCompanyTime';
import { capitalised } from '../../utils/format';
import { DateField, SelectField, TextField } from '../common';

const RELATIONSHIPS = FAMILY_RELATIONSHIPS.map((value) => ({ value, label: capitalised(value) }));

const NAME = { required: true, autoCapitalize: 'words', autoCorrect: false };

const TEXT_PROPS = {
  fullName: { ...NAME, autoComplete: 'name' },
  name: NAME,
  relationship: { required: true, placeholder: 'Such as spouse or friend' },
  email: {
    required: true,
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    hint: 'Once approved, you sign in with the new address.',
  },
  phone: { inputMode: 'tel' },
  address: { multiline: true, autoComplete: 'street-address' },
  nationalId: { autoComplete: 'off', autoCorrect: false, hint: 'Only the last four characters are kept.' },
};

// The right input for a field of a section.
export default function ProfileField({ section, field, ...props }) {
  const { today } = useCompanyTime();
  const label = FIELD_LABELS[field];
  if (field === 'dateOfBirth') return <DateField label={label} max={today} {...props} />;
  if (field === 'relationship' && section === 'family') {
    return <SelectField label={label} required options={RELATIONSHIPS} {...props} />;
  }
  return <TextField label={label} required={section === 'emergency'} {...TEXT_PROPS[field]} {...props} />;
}
