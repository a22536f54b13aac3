import { fromMinor } from '../../../core/common/money';
import { amountOf } from '../../utils/claimsForm';
import { describeWorking } from '../../utils/claimsText';
import { formatMoney } from '../../utils/format';
import { Field, Grid, Row, Text } from '../common';
import CurrencyField from './CurrencyField';
import FigureField from './FigureField';

/** An item's price: an amount, an amount in another currency with its rate, or a quantity. */
export default function ItemPrice({ editor, itemKey, part }) {
  const { template, currency } = editor;
  const item = editor.form.values.items[itemKey];
  const { originalCurrency } = item;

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
        <CurrencyField
          own={currency}
          value={originalCurrency}
          error={part('originalCurrency').error}
          itemKey={itemKey}
          onChange={editor.setCurrency}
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
