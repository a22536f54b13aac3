import { formatDate, formatMoney } from '../../utils/format';
import { Card, DateField, DetailRow, Grid, Section, Stack, SwitchField, TextField } from '../common';
import YearStartField from '../common/YearStartField';
import FieldBuilder from '../CustomFields/FieldBuilder';
import FigureField from './FigureField';

const FIELD_FLAGS = [{ name: 'perItem', label: 'Ask for each item', hint: 'Such as a category.' }];

/** The rates so far, and from when the typed one holds. */
function RateDates({ builder: { form, currency, earlierRates } }) {
  const { unitRate, isRateForAlways } = form.values;
  const isNew = Number(unitRate) !== Number(earlierRates.at(-1).rate);
  if (!isNew && earlierRates.length === 1) return null;
  return (
    <>
      {earlierRates.map(({ from, rate }) => (
        <DetailRow
          key={from}
          label={from ? `From ${formatDate(from)}` : 'At first'}
          value={formatMoney(rate, currency)}
        />
      ))}
      {!isRateForAlways && (
        <DateField
          label="Rate holds from"
          hint={`Items dated earlier keep their rate. Leave empty ${isNew ? 'for today' : 'to keep its date'}.`}
          {...form.field('rateFrom')}
        />
      )}
      <SwitchField
        label="Use it for all earlier days too"
        hint="To mend a mistake. Submitted claims keep their amounts."
        {...form.field('isRateForAlways')}
      />
    </>
  );
}

export default function BuilderSettings({ builder, canRetire }) {
  const { form, currency } = builder;
  const { isPriced, asksTax, yearlyLimit } = form.values;
  return (
    <Stack gap="xxl">
      <Section
        title="Template"
        description="Each save is a new version. Claims keep the one they were made with."
      >
        <Card gap="lg">
          <TextField label="Template name" required {...form.field('name')} />
          {canRetire && (
            <SwitchField
              label="Retired"
              hint="No longer offered, and its drafts cannot be submitted."
              {...form.field('retired')}
            />
          )}
        </Card>
      </Section>

      <Section title="Fields" description="Asked once for the whole claim, or for each item.">
        <FieldBuilder builder={builder} flags={FIELD_FLAGS} />
      </Section>

      <Section title="Item rules" description="Every item has a date, an amount and a description.">
        <Card gap="lg">
          <SwitchField
            label="Receipt required"
            hint="A photo or a PDF for every item."
            {...form.field('receiptRequired')}
          />
          <SwitchField
            label="Price by a rate per unit"
            hint="For mileage or an allowance: the employee types a quantity."
            {...form.field('isPriced')}
          />
          {isPriced && (
            <Grid minWidth={130}>
              <FigureField
                label="Rate per unit"
                required
                isRate
                suffix={currency}
                {...form.field('unitRate')}
              />
              <TextField
                label="Unit"
                required
                placeholder="km"
                autoCapitalize="none"
                {...form.field('unitName')}
              />
            </Grid>
          )}
          {isPriced && builder.earlierRates.length > 0 && <RateDates builder={builder} />}
          <SwitchField
            label="Ask for tax"
            hint="The VAT or GST within each amount."
            {...form.field('asksTax')}
          />
          {asksTax && (
            <TextField
              label="Tax rates, in percent"
              multiline
              hint="One on each line. Employees pick one, or type the tax."
              {...form.field('taxRates')}
            />
          )}
        </Card>
      </Section>

      <Section title="Limits" description="Leave a limit empty for none.">
        <Card gap="lg">
          <FigureField
            label="Limit per item"
            currency={currency}
            suffix={currency}
            {...form.field('maxPerItem')}
          />
          <FigureField
            label="Yearly limit"
            hint="For each person, by the items’ dates. Anything above it is not paid."
            currency={currency}
            suffix={currency}
            {...form.field('yearlyLimit')}
          />
          {!!yearlyLimit && <YearStartField {...form.field('yearStartsOn')} />}
        </Card>
      </Section>
    </Stack>
  );
}
