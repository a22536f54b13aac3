import { eachDate, isDate } from '../../../core/common/dates';
import { ANNIVERSARY } from '../../../core/common/years';
import { formatMonth } from '../../utils/format';
import Grid from './Grid';
import SelectField from './SelectField';

// Any year without a 29 February.
const YEAR = '2001';
const MONTH_DAYS = eachDate(`${YEAR}-01-01`, `${YEAR}-12-31`).map((date) => date.slice(5).split('-'));

const MONTHS = [
  ...MONTH_DAYS.filter(([, day]) => day === '01').map(([month]) => ({
    value: month,
    label: formatMonth(`${YEAR}-${month}-01`).replace(` ${YEAR}`, ''),
  })),
  { value: ANNIVERSARY, label: 'Joining anniversary' },
];

// When a policy's year starts. `value` is MM-DD or 'anniversary'.
export default function YearStartField({ value, onChange, error }) {
  const [month, day] = value.split('-');
  const startIn = (chosen) => `${chosen}-${isDate(`${YEAR}-${chosen}-${day}`) ? day : '01'}`;
  return (
    <Grid minWidth={130}>
      <SelectField
        label="Year starts"
        required
        options={MONTHS}
        value={month}
        error={error}
        onChange={(chosen) => onChange(chosen === ANNIVERSARY ? chosen : startIn(chosen))}
      />
      {!!day && (
        <SelectField
          label="On day"
          required
          options={MONTH_DAYS.filter(([one]) => one === month).map(([, one]) => ({
            value: one,
            label: String(Number(one)),
          }))}
          value={day}
          onChange={(chosen) => onChange(`${month}-${chosen}`)}
        />
      )}
    </Grid>
  );
}
