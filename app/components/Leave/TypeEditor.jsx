import { isDate } from '../../../core/common/dates';
import useTypeForm from '../../hooks/leave/useTypeForm';
import { formatMonth } from '../../utils/format';
import {
  Button,
  Card,
  FormError,
  Grid,
  NumberField,
  Screen,
  Section,
  SelectField,
  SwitchField,
  TextField,
} from '../common';

const LEAP_YEAR = 2000;
const twoDigitsUpTo = (last) =>
  Array.from({ length: last }, (_, index) => String(index + 1).padStart(2, '0'));

const MONTHS = twoDigitsUpTo(12).map((value) => ({
  value,
  label: formatMonth(`${LEAP_YEAR}-${value}`).split(' ')[0],
}));

const daysOf = (month) =>
  twoDigitsUpTo(31)
    .filter((day) => isDate(`${LEAP_YEAR}-${month}-${day}`))
    .map((value) => ({ value, label: String(Number(value)) }));

export default function TypeEditor({ type }) {
  const form = useTypeForm(type);
  const { unlimited, expiryMonth } = form.values;
  const chooseMonth = (month) =>
    form.setValues({ expiryMonth: month, expiryDay: daysOf(month).at(-1)?.value ?? '' });

  return (
    <Screen
      width="form"
      footer={
        <>
          <FormError error={form.error} />
          <Button title="Save" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <TextField label="Name" required placeholder="Annual" {...form.field('name')} />
        {!unlimited && (
          <NumberField
            label="Default days a year"
            hint="For everyone without a figure of their own, pro-rated by join date. A change applies from this year. Leave empty to set days per person."
            {...form.field('defaultDays')}
          />
        )}
      </Card>
      <Card divided>
        <SwitchField
          label="Half days"
          hint="A morning or an afternoon can be taken."
          {...form.field('allowHalfDay')}
        />
        <SwitchField
          label="Needs an attachment"
          hint="Such as a medical certificate."
          {...form.field('requiresAttachment')}
        />
        <SwitchField
          label="Unlimited"
          hint="No balance is kept, as for unpaid leave."
          {...form.field('unlimited')}
        />
        {!!type && (
          <SwitchField
            label="Offered"
            hint="Turn off to retire it. Past requests stay."
            {...form.field('active')}
          />
        )}
      </Card>
      {!unlimited && (
        <Section title="Carry-over" description="Applied when you run the year end.">
          <Card>
            <NumberField
              label="Most days carried"
              hint="Leave empty if unused days are lost."
              {...form.field('carryCapDays')}
            />
            <Grid>
              <SelectField
                label="Carried days expire in"
                placeholder="Never"
                options={MONTHS}
                {...form.field('expiryMonth')}
                onChange={chooseMonth}
              />
              {!!expiryMonth && (
                <SelectField
                  label="Last day to use them"
                  required
                  options={daysOf(expiryMonth)}
                  {...form.field('expiryDay')}
                />
              )}
            </Grid>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
