import { isDate } from '../../../core/common/dates';
import { PART_NAMES } from '../../utils/leaveText';
import { ChoiceField, DateField, Grid, SelectField } from '../common';

const PARTS = Object.entries(PART_NAMES).map(([value, label]) => ({ value, label }));

// A form's `startDate` and `endDate` and, where the type allows them, its halves.
export default function PeriodFields({ form, allowHalfDay, onStartChange, min, max }) {
  const { startDate, endDate } = form.values;

  // The part of a single day says nothing about the ends of a range, nor the other way round.
  function changeDates(dates) {
    const next = { startDate, endDate, ...dates };
    const changesShape = (next.startDate === next.endDate) !== (startDate === endDate);
    form.setValues({ ...next, ...(changesShape && { startHalf: 'full', endHalf: 'full' }) });
  }

  const changeStart = (date) => {
    changeDates({ startDate: date, ...(isDate(date) && endDate < date && { endDate: date }) });
    if (isDate(date)) onStartChange?.(date);
  };

  return (
    <>
      <Grid minWidth={160}>
        <DateField
          label="Start date"
          required
          {...{ min, max }}
          {...form.field('startDate')}
          onChange={changeStart}
        />
        <DateField
          label="End date"
          required
          min={startDate}
          max={max}
          {...form.field('endDate')}
          onChange={(date) => changeDates({ endDate: date })}
        />
      </Grid>
      {allowHalfDay && startDate === endDate && (
        <ChoiceField label="Part of the day" options={PARTS} {...form.field('startHalf')} />
      )}
      {allowHalfDay && startDate !== endDate && (
        <Grid minWidth={160}>
          <SelectField label="On the first day" required options={PARTS} {...form.field('startHalf')} />
          <SelectField label="On the last day" required options={PARTS} {...form.field('endHalf')} />
        </Grid>
      )}
    </>
  );
}
