import useSession from '../../hooks/useSession';
import { SwitchField, TimeField, WeekdaysField } from '../common';
import GroupField from './GroupField';

// A schedule, or else the company's week with any days and start time of the person's own.
export default function WeekFields({ form, schedules }) {
  const { company } = useSession();
  const { scheduleId, hasOwnWorkdays } = form.values;
  return (
    <>
      <GroupField
        label="Schedule"
        placeholder="Company’s week"
        groups={schedules}
        {...form.field('scheduleId')}
      />
      {!scheduleId && (
        <>
          <SwitchField
            label="Own working days"
            hint="For someone whose week is not the company’s."
            {...form.field('hasOwnWorkdays')}
          />
          {hasOwnWorkdays && <WeekdaysField label="Days worked" {...form.field('workdays')} />}
          <TimeField
            label="Own start time"
            hint={`Leave empty for the company’s ${company.workStart}.`}
            {...form.field('workStart')}
          />
        </>
      )}
    </>
  );
}
