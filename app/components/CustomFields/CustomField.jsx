import { memo } from 'react';
import { LIMITS } from '../../../core/common/limits';
import { DateField, NumberField, SelectField, TextField } from '../common';

/** The input for a field that an admin defined. */
function CustomField({ definition: { label, type, required, help, options }, ...binding }) {
  const props = { label, required, hint: help, ...binding };
  if (type === 'number') return <NumberField {...props} signed />;
  if (type === 'date') return <DateField {...props} />;
  if (type === 'text') return <TextField {...props} maxLength={LIMITS.noteLength} />;
  return <SelectField {...props} options={options.map((option) => ({ value: option, label: option }))} />;
}

export default memo(CustomField);
