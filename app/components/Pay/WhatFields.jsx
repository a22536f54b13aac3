import { taxYearStartOf } from '../../../core/pay/rules/periods';
import { TAX_FORMS } from '../../utils/pay';
import { Card, CheckField, Chips, SelectField, TextField } from '../common';
import PeriodPager from './PeriodPager';

const FORM_OPTIONS = TAX_FORMS.map(({ name }) => ({ value: name, label: name }));

const YEAR_STARTS = [
  { value: '03-01', label: '1 March' },
  { value: '04-01', label: '1 April' },
  { value: '04-06', label: '6 April' },
  { value: '07-01', label: '1 July' },
  { value: '10-01', label: '1 October' },
];

// The kind, period, form and title of what a form publishes.
export default function WhatFields({ form }) {
  const chooseForm = (formName) =>
    form.setValues({
      formName,
      taxYearStart: '',
      spansTwoYears: TAX_FORMS.find(({ name }) => name === formName).spansTwoYears,
    });

  return (
    <Card gap="lg">
      <PeriodPager what={form.values} onChange={form.setValues} />
      {form.values.kind === 'tax_statement' && (
        <>
          <TextField
            label="Form name"
            placeholder="Choose below, or type any other"
            {...form.field('formName')}
          />
          <Chips
            label="Common forms"
            options={FORM_OPTIONS}
            value={form.values.formName}
            onChange={chooseForm}
          />
          <CheckField label="The tax year spans two years" {...form.field('spansTwoYears')} />
          {form.values.spansTwoYears && (
            <SelectField
              label="The tax year starts on"
              required
              options={YEAR_STARTS}
              {...form.field('taxYearStart')}
              value={taxYearStartOf(form.values) ?? ''}
            />
          )}
        </>
      )}
      <TextField
        label="Title"
        placeholder="Such as Bonus"
        hint="Only to tell it from another document of the same period."
        {...form.field('title')}
      />
    </Card>
  );
}
