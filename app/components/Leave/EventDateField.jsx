import { needsEventDate } from '../../../core/leave/rules/policy';
import { DateField } from '../common';

export default function EventDateField({ form, type }) {
  if (!type || !needsEventDate(type)) return null;
  return (
    <DateField
      label="Date of the event"
      required
      hint="Such as the birth or the due date. Give the same date for all leave of one event."
      {...form.field('eventDate')}
    />
  );
}
