import { dotted } from '../../common/wording.js';

export const formatShift = ({ start, end }) => (end ? `${start} – ${end}` : `From ${start}`);

export const describeShift = (shift) =>
  shift
    ? dotted([
        formatShift(shift) + (shift.end && shift.end < shift.start ? ' next day' : ''),
        shift.breakMinutes && `${shift.breakMinutes} min break`,
        shift.leaveDays === 0.5 && 'Half day',
      ])
    : 'Off';
