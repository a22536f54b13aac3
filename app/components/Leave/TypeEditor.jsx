import { useState } from 'react';
import { isDate } from '../../../core/common/dates';
import { hasYear, roundDays } from '../../../core/leave/rules/days';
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
import TypeEarningRules from './TypeEarningRules';
import TypeEffectsSheet from './TypeEffectsSheet';
import TypeExample from './TypeExample';
import TypeTakingRules from './TypeTakingRules';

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

function explainDays({ defaultDays, rounding, earning }) {
  const rounded = roundDays(Number(defaultDays), rounding);
  if (Number.isFinite(rounded) && rounded !== Number(defaultDays))
    return `This is rounded to ${rounded}. The rounding can be changed under More rules.`;
  return earning === 'per_event'
    ? 'The most that can be taken for one event.'
    : 'For a full-timer without a figure of their own. A change applies from this year. Leave empty to set days per person.';
}

// Edits `type`, or adds one that begins as `starter`. `types` are all the company's.
export default function TypeEditor({ type, starter, types, notice }) {
  const { form, review } = useTypeForm(type, starter);
  const [showsMore, setShowsMore] = useState(false);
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
      {notice}
      <Card>
        <TextField label="Name" required placeholder="Annual" {...form.field('name')} />
        {!unlimited && (
          <NumberField
            label={hasYear(form.values) ? 'Default days a year' : 'Days for each event'}
            hint={explainDays(form.values)}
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
      {hasYear(form.values) && (
        <Section title="Carry-over" description="Happens by itself when the year ends.">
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
      <Button
        title={showsMore ? 'Fewer rules' : 'More rules'}
        icon={showsMore ? 'chevron-up' : 'chevron-down'}
        variant="outline"
        aria-expanded={showsMore}
        onPress={() => setShowsMore(!showsMore)}
      />
      {showsMore && !unlimited && <TypeEarningRules form={form} type={type} />}
      <TypeExample values={form.values} />
      {showsMore && <TypeTakingRules form={form} type={type} types={types} />}
      {!!review && <TypeEffectsSheet {...review} />}
    </Screen>
  );
}
