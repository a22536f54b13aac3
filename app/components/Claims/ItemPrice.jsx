import { useMemo } from 'react';
import { CURRENCIES } from '../../../core/common/currencies';
import { fromMinor } from '../../../core/common/money';
import { amountOf } from '../../utils/claimsForm';
import { describeWorking } from '../../utils/claimsText';
import { formatMoney } from '../../utils/format';
import { Field, Grid, Row, SelectField, Text } from '../common';
import FigureField from './FigureField';

// The chosen one goes by its code alone, which is all that the closed field has room for.
const currencyOptions = (own, chosen) => [
  { value: '', label: own },
  ...CURRENCIES.filter(({ code }) => code !== own).map(({ code, name }) => ({
    value: code,
    label: code === chosen ? code : `${code} · ${name}`,
  })),
];

/** What was typed as the amount stays when its currency changes; a rate belongs to one currency. */
function inCurrency({ amount, originalAmount }, originalCurrency) {
  const typed = amount || originalAmount;
  return {
    originalCurrency,
    rate: '',
    amount: originalCurrency ? '' : typed,
    originalAmount: originalCurrency ? typed : '',
  };
}

/** An item's price: an amount, an amount in another currency with its rate, or a quantity. */
export default function ItemPrice({ editor, itemKey, part }) {
  const { template, currency } = editor;
  const item = editor.form.values.items[itemKey];
  const { originalCurrency } = item;
  const currencies = useMemo(() => currencyOptions(currency, originalCurrency), [currency, originalCurrency]);

  const amount = amountOf(item, template, currency);
  const outcome = (
    <Field error={part('amount').error}>
      <Row justify="space-between">
        <Text tone="secondary">{(amount && describeWorking(item, template, currency)) || 'Comes to'}</Text>
        <Text variant="strong" style={{ flexShrink: 0 }}>
          {amount ? formatMoney(amount, currency) : '—'}
        </Text>
      </Row>
    </Field>
  );

  if (template.unitRate) {
    return (
      <>
        <FigureField label="Quantity" required suffix={template.unitName} {...part('quantity')} />
        {outcome}
      </>
    );
  }
  return (
    <>
      <Grid minWidth={130}>
        <FigureField
          label="Amount"
          required
          placeholder={fromMinor(0, originalCurrency || currency)}
          {...part(originalCurrency ? 'originalAmount' : 'amount')}
        />
        <SelectField
          label="Currency"
          options={currencies}
          {...part('originalCurrency')}
          onChange={(code) => editor.changeItem(itemKey, inCurrency(item, code))}
        />
      </Grid>
      {!!originalCurrency && (
        <>
          <FigureField
            label="Exchange rate"
            required
            isRate
            hint={`What 1 ${originalCurrency} cost you in ${currency}.`}
            {...part('rate')}
          />
          {outcome}
        </>
      )}
    </>
  );
}
