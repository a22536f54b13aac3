import { note, periodFields, record } from '../common/fields.js';

const LONGEST_PERIOD_DAYS = 366;

export const PERIOD_DATES = periodFields(LONGEST_PERIOD_DAYS);

export const periodSchema = record(PERIOD_DATES);

export const reopenSchema = record({ reason: note().required() });
