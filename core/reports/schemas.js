import { date, periodFields, queryOf } from '../common/fields.js';

const LONGEST_PERIOD_DAYS = 366;

const ONE_DATE = queryOf({ asOf: date().required() });
const PERIOD = queryOf(periodFields(LONGEST_PERIOD_DAYS));

export const periodSchemaOf = ({ onOneDate }) => (onOneDate ? ONE_DATE : PERIOD);
