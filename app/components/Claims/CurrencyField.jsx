import { memo } from 'react';
import { CURRENCIES } from '../../../core/common/currencies';
import { SelectField } from '../common';

/** The currency that an item was paid in; '' is the company's `own`. */
function CurrencyField({ own, value, error, itemKey, onChange }) {
  // The chosen one goes by its code alone, which is all that the closed field has room for.
  const others = CURRENCIES.filter(({ code }) => code !== own).map(({ code, name }) => ({
    value: code,
    label: code === value ? code : `${code} · ${name}`,
  }));
  return (
    <SelectField
      label="Currency"
      options={[{ value: '', label: own }, ...others]}
      value={value}
      error={error}
      onChange={(code) => onChange(itemKey, code)}
    />
  );
}

export default memo(CurrencyField);
