import { CURRENCIES } from '../../../core/common/currencies';
import { SelectField } from '../common';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export default function CurrencyField(props) {
  return <SelectField label="Currency" options={CURRENCY_OPTIONS} {...props} />;
}
