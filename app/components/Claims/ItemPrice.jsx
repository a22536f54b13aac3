import { priceItem } from '../../../core/claims/rules/pricing';
import { priceTax } from '../../../core/claims/rules/tax';
import { fromMinor } from '../../../core/common/money';
import { amountOf } from '../../utils/claimsForm';
import { describeWorking } from '../../utils/claimsText';
import { formatMoney } from '../../utils/format';
import { Field, Grid, Row, SelectField, Text } from '../common';
import CurrencyField from './CurrencyField';
import FigureField from './FigureField';

/** The props of one of two parts that say the same thing: filling it in empties the `other`. */
const instead = ({ editor, itemKey, part }, name, other) => ({
  ...part(name),
  onChange: (value) => editor.setParts(itemKey, { [name]: value, [other]: '' }),
});

/** The tax within an item: from one of the template's rates, or typed. */
export function ItemTax(props) {
  const { editor, itemKey } = props;
  const { template, currency, form } = editor;
  const item = form.values.items[itemKey];
  const { tax } = priceTax(item, priceItem(item, template, currency).minor, template, currency);
  const typed = instead(props, 'taxAmount', 'taxRate');
  return (
    <Grid minWidth={130}>
      {template.taxRates.length > 0 && (
        <SelectField
          label="Tax rate"
          options={template.taxRates.map((rate) => ({ value: rate, label: `${rate}%` }))}
          {...instead(props, 'taxRate', 'taxAmount')}
        />
      )}
      <FigureField
        label="Tax included"
        currency={currency}
        suffix={currency}
        {...typed}
        value={item.taxRate && tax !== null ? fromMinor(tax, currency) : typed.value}
      />
    </Grid>
  );
}

/** An item's price: an amount, a quantity, or an amount in another currency with its rate or what it cost. */
export default function ItemPrice(props) {
  const { editor, itemKey, part } = props;
  const { template, currency } = editor;
  const item = editor.form.values.items[itemKey];
  const { originalCurrency } = item;

  const amount = amountOf(item, template, currency);
  const outcome = (
    <Field error={item.amount ? undefined : part('amount').error}>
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
          currency={originalCurrency || currency}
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
          <Grid minWidth={130}>
            <FigureField
              label="Exchange rate"
              isRate
              hint={`What 1 ${originalCurrency} cost you in ${currency}.`}
              {...instead(props, 'rate', 'amount')}
            />
            <FigureField
              label="Or charged"
              currency={currency}
              suffix={currency}
              hint="As on your card statement."
              {...instead(props, 'amount', 'rate')}
              {...(!item.amount && { error: undefined })}
            />
          </Grid>
          {outcome}
        </>
      )}
    </>
  );
}
