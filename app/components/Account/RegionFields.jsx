import { useMemo } from 'react';
import { CURRENCIES } from '../../../core/common/currencies';
import { SelectField, TextField } from '../common';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function CurrencyField(props) {
  return <SelectField label="Currency" options={CURRENCY_OPTIONS} {...props} />;
}

// Browsers know the list of zones. Hermes does not, so on a phone the name is typed.
export function TimeZoneField({ value, ...rest }) {
  const options = useMemo(() => {
    const zones = Intl.supportedValuesOf?.('timeZone');
    const offered = zones && [...new Set([...zones, 'UTC', value])].filter(Boolean).sort();
    return offered?.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  }, [value]);

  const props = { label: 'Time zone', hint: 'Days and weeks follow it.', value, ...rest };
  if (options) return <SelectField options={options} {...props} />;
  return <TextField placeholder="Europe/London" autoCapitalize="none" autoCorrect={false} {...props} />;
}
