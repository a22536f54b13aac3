import { date, lastDate, note, record } from '../common/fields.js';

export const PERIOD_DATES = { from: date().required(), to: lastDate('from').required() };

export const periodSchema = record(PERIOD_DATES);

export const reopenSchema = record({ reason: note().required() });
