import { distinct } from '../../../core/common/lists';
import { rosterPasteSchema } from '../../../core/people/schemas';
import useForm from '../../hooks/useForm';
import { useDryRunMutation, usePasteRosterMutation } from '../../services/api/terms';
import { confirmOrStay } from '../../utils/confirm';
import { formatDateRange, formatDay, plural } from '../../utils/format';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import { FormSheet, NumberField, Text, TextField } from '../common';

function questionAbout(entries) {
  const people = distinct(entries.map(({ employeeId }) => employeeId)).length;
  const shifts = entries.filter(({ shift }) => shift).length;
  const daysOff = plural(entries.length - shifts, 'day off', 'days off');
  return {
    title: `Replace the roster of ${plural(people, 'person', 'people')}?`,
    message: `${formatDateRange(entries[0].date, entries.at(-1).date)}: ${plural(shifts, 'shift')} and ${daysOff}.`,
    confirmLabel: 'Save roster',
  };
}

export default function PasteSheet({ week, onClose }) {
  const [dryRun] = useDryRunMutation();
  const [paste] = usePasteRosterMutation();
  const form = useForm({
    subject: week,
    initialValues: { text: '', breakMinutes: '0' },
    schema: rosterPasteSchema,
    toBody: ({ text, breakMinutes }) => ({ week, text, breakMinutes: toNumber(breakMinutes || '0') }),
    async onSubmit(body) {
      const { entries } = await dryRun({ method: 'PUT', url: '/roster/cells', body }).unwrap();
      await confirmOrStay(questionAbout(entries));
      await paste(body).unwrap();
      showToast({ title: 'Roster saved' });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Paste a roster" submitTitle="Continue" onClose={onClose}>
      <Text tone="secondary">
        {`Copy a row for each person: their name or number, then a cell for each day from ${formatDay(week)}. With the days’ headings, you can paste several weeks.`}
      </Text>
      <TextField
        label="Cells"
        required
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        hint="Such as 09:00-17:00, 10pm-6am (30) with its break, or 9-13 half. An empty cell is a day off."
        {...form.field('text')}
      />
      <NumberField
        label="Unpaid break"
        integer
        suffix="minutes"
        hint="For whole days that give none of their own."
        {...form.field('breakMinutes')}
      />
    </FormSheet>
  );
}
