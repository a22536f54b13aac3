import { eachDate } from '../../../core/common/dates';
import { workOn } from '../../../core/company/rules/calendar';
import { formatDay, plural } from '../../utils/format';
import { formatRuns, withPart } from '../../utils/leaveText';
import { Card, Icon, Row, Stack, Text } from '../common';

const LINES_SHOWN = 6;

function Lines({ icon, tone, title, lines }) {
  const hidden = lines.length - LINES_SHOWN;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} tone={tone} />
      <Stack grow gap="xxs">
        <Text variant="strong">{title}</Text>
        {[...lines.slice(0, LINES_SHOWN), ...(hidden > 0 ? [`and ${hidden} more`] : [])].map((line) => (
          <Text key={line} variant="label" tone="secondary">
            {line}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

// Which of a request's dates count, and why the others do not.
export default function CountedDays({ request: { startDate, endDate, dates }, type, calendar }) {
  const days = type.countsCalendarDays
    ? []
    : eachDate(startDate, endDate).map((date) => workOn(calendar, date));
  const daysOff = days.filter(({ shift, partOff }) => !shift && !partOff).length;
  const free = [
    ...days
      .filter(({ partOff }) => partOff)
      .map(({ date, holiday, partOff }) => withPart(`${formatDay(date)}, ${holiday.name}`, partOff)),
    ...(daysOff > 0 ? [plural(daysOff, 'day off', 'days off')] : []),
  ];
  return (
    <Card>
      {dates.length > 0 && (
        <Lines icon="checkmark-circle" tone="accent" title="Counted" lines={formatRuns(dates)} />
      )}
      {free.length > 0 && <Lines icon="sunny" tone="info" title="Not counted" lines={free} />}
    </Card>
  );
}
