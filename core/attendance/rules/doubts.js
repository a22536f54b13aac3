import { daysBetween } from '../../common/dates.js';

const LONG_AGO_DAYS = 62;

/** Why a shift that is entered for a day of the timesheet may be a mistake: a sentence for each reason. */
export const doubtsAbout = ({ date, leave, employed }, today) =>
  [
    leave?.am && leave.pm && 'This is a day of approved leave.',
    !employed && 'This day is outside the dates of employment.',
    daysBetween(date, today) > LONG_AGO_DAYS && 'This day is over two months ago.',
  ].filter(Boolean);
