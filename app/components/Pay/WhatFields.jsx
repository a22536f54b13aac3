import { TAX_FORMS } from '../../utils/pay';
import { Card, CheckField, Chips, TextField } from '../common';
import PeriodPager from './PeriodPager';

const FORM_OPTIONS = TAX_FORMS.map(({ name }) => ({ value: name, label: name }));

// The kind, period and form of what a form publishes.
export default function WhatFields({ form }) {
  const chooseForm = (formName) =>
    form.setValues({
      formName,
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
        </>
      )}
    </Card>
  );
}
