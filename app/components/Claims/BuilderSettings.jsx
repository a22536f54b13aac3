import { Card, Grid, Section, Stack, SwitchField, TextField } from '../common';
import FieldBuilder from '../CustomFields/FieldBuilder';
import FigureField from './FigureField';

export default function BuilderSettings({ builder, canRetire }) {
  const { form, currency } = builder;
  const { isPriced } = form.values;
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

      <Section title="Fields" description="Asked once for the whole claim.">
        <FieldBuilder builder={builder} />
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
          <FigureField
            label="Limit per item"
            hint="Leave empty for no limit."
            suffix={currency}
            {...form.field('maxPerItem')}
          />
        </Card>
      </Section>
    </Stack>
  );
}
