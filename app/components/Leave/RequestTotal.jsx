import { balanceOf } from '../../../core/leave/rules/balance';
import { describeDays } from '../../../core/leave/rules/days';
import { Row, Text } from '../common';

function describeLeft(left) {
  if (left === null) return 'Unlimited';
  return left < 0 ? `${-left} short` : `${left} remaining`;
}

// Days that are not earned by the request's dates are short, even though the year has them.
const withShortfall = (effect, shortfall) =>
  shortfall?.leaveTypeId === effect.leaveTypeId && shortfall.year === effect.year
    ? { ...effect, with: -shortfall.days }
    : effect;

function linesOf({ ledger, type, effects, problem, today }) {
  const present = type && balanceOf(ledger, type, { asOf: today });
  if (effects.length === 0) {
    const left = present && present.earning !== 'per_event' ? describeLeft(present.available) : '';
    return [{ asked: 'No days chosen', left }];
  }
  const isThisYear = effects.every(
    ({ leaveTypeId, year }) => leaveTypeId !== type.id || year === present.year,
  );
  return effects
    .map((effect) => withShortfall(effect, problem?.shortfall))
    .map(({ leaveTypeId, name, yearName, days, with: left }) => ({
      asked:
        (leaveTypeId === type.id ? describeDays(days) : name) +
        (isThisYear || !yearName ? '' : ` in ${yearName}`),
      left: describeLeft(left),
      tone: left < 0 ? 'danger' : 'accent',
    }));
}

// The days asked for and the balance left after them: a line for each type and year that they draw on.
export default function RequestTotal({ count }) {
  return linesOf(count).map(({ asked, left, tone = 'secondary' }) => (
    <Row key={asked} wrap style={{ rowGap: 0 }} justify="space-between" aria-live="polite">
      <Text variant="heading" tone={tone === 'secondary' ? tone : undefined}>
        {asked}
      </Text>
      <Text variant="heading" tone={tone}>
        {left}
      </Text>
    </Row>
  ));
}
