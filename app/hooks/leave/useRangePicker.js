import { useState } from 'react';
import { isDate, monthOf } from '../../../core/common/dates';

/** Picks a form's dates on a calendar: one tap chooses a day, and a second stretches it into a range. */
export default function useRangePicker({ values, setValues }, today) {
  const { startDate, endDate } = values;
  const [anchor, setAnchor] = useState(null);
  const [month, setMonth] = useState(monthOf(isDate(startDate) ? startDate : today));
  const isOpen = anchor !== null && anchor === startDate && anchor === endDate;

  function pickDay(date) {
    const [first, last] = isOpen ? [anchor, date].sort() : [date, date];
    setValues({ startDate: first, endDate: last, startHalf: 'full', endHalf: 'full' });
    setAnchor(isOpen ? null : date);
  }

  return { month, setMonth, isOpen, pickDay, showDate: (date) => setMonth(monthOf(date)) };
}
