// A phone's picker takes and gives instants. Hermes applies today's UTC offset to past dates, where the picker applies
// the true one, so in the device's zone the two would disagree by an hour or a day. In UTC they cannot.
import { dateAtOffset, timeAtOffset } from '../../core/common/dates';

export const PICKER_ZONE = 'UTC';

const READERS = { date: dateAtOffset, time: timeAtOffset };

/** `mode` is 'date' for YYYY-MM-DD or 'time' for HH:mm. A date is put at noon, since iOS reads the instant 0 as none. */
export const toPickerDate = (mode, value) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-10T${value}:00Z`);

export const fromPickerDate = (mode, date) => READERS[mode](date.getTime(), 0);

/** The date or the time that the device's own clock shows. */
export const readDeviceClock = (mode) => READERS[mode](Date.now(), -new Date().getTimezoneOffset());
