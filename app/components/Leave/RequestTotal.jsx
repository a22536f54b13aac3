import { yearOf } from '../../../core/common/dates';
import { balanceOf } from '../../../core/leave/rules/balance';
import { describeDays } from '../../../core/leave/rules/days';
import { Row, Text } from '../common';

function describeLeft(left) {
  if (left === null) return 'Unlimited';
  return left < 0 ? `${-left} short` : `${left} remaining`;
}

function linesOf({ planner, type, effects, today }) {
  const thisYear = yearOf(today);
  if (effects.length === 0) {
    const left = type ? describeLeft(balanceOf(planner.ledger, type, thisYear, today).available) : '';
    return [{ asked: 'No days chosen', left }];
  }
  return effects.map(({ year, days, with: left }) => ({
    asked:
      effects.length === 1 && year === thisYear ? describeDays(days) : `${describeDays(days)} in ${year}`,
    left: describeLeft(left),
    tone: left < 0 ? 'danger' : 'accent',
  }));
}

// The days asked for and the balance left after them: a line for each year that they draw on.
export default function RequestTotal({ count }) {
  return linesOf(count).map(({ asked, left, tone = 'secondary' }) => (
    <Row key={asked} justify="space-between" aria-live="polite">
      <Text variant="heading" tone={tone === 'secondary' ? tone : undefined}>
        {asked}
      </Text>
      <Text variant="heading" tone={tone}>
        {left}
      </Text>
    </Row>
  ));
}
