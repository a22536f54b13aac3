import { ALWAYS } from '../../../core/company/rules/terms';
import { ChoiceField, DateField } from '../common';

const OPTIONS = [
  { value: 'today', label: 'From today' },
  { value: 'date', label: 'From another date', description: 'Earlier or later. Nothing before it changes' },
  {
    value: ALWAYS,
    label: 'Always',
    description: 'To mend a mistake. It replaces every earlier and later value',
  },
];

// Asks from when a change holds. The form's values include `NO_DATING`, and its body `datingOf(values)`.
export default function DatingFields({ form }) {
  return (
    <>
      <ChoiceField label="This change holds" options={OPTIONS} {...form.field('since')} />
      {form.values.since === 'date' && (
        <DateField label="First day" required {...form.field('effectiveFrom')} />
      )}
    </>
  );
}
