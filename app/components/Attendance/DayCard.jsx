import { SPACING } from '../../constants';
import { describeLeave, formatSpan } from '../../utils/attendance';
import { dotted, formatDay, formatMinutes } from '../../utils/format';
import { Card, ListRow, Row, StatusPill, Text } from '../common';
import Flags from './Flags';

const PAIR_PILLS = {
  open: { label: 'In progress', tone: 'success', icon: 'radio-button-on' },
  awaiting_review: { status: 'pending', label: 'Awaiting review' },
  approved: { status: 'approved' },
  corrected: { label: 'Corrected', tone: 'info', icon: 'create' },
  rejected: { status: 'rejected' },
};

/** Why a pair's hours are not simply the time between its two ends. */
function explain(pair) {
  const { status, correction, recorded, inDate, inAt, outAt, minutes, proposedMinutes } = pair;
  const isShown = correction?.inAt === inAt && correction.outAt === outAt;
  const length = outAt ? Math.floor((Date.parse(outAt) - Date.parse(inAt)) / 60_000) : 0;
  return [
    pair.siteName,
    correction && !isShown && `Asked for ${formatSpan(correction, inDate)}`,
    recorded &&
      (recorded.inAt !== inAt || recorded.outAt !== outAt) &&
      `Recorded ${formatSpan(recorded, inDate)}`,
    status !== 'rejected' && minutes + proposedMinutes < length && 'Overlaps time already counted',
  ];
}

function PairRow({ pair, onPress }) {
  const { status, flags, minutes, proposedMinutes, outAt } = pair;
  return (
    <ListRow
      title={formatSpan(pair)}
      subtitle={dotted(explain(pair))}
      value={outAt && formatMinutes(minutes || proposedMinutes)}
      onPress={onPress}
    >
      <Flags flags={flags} lead={PAIR_PILLS[status]} />
    </ListRow>
  );
}

// `pressOf(pair)` answers what a press on the pair does, if anything.
export default function DayCard({ day, today, pressOf }) {
  const { date, pairs, minutes, proposedMinutes, leave, holiday, workday } = day;
  const quietNote = workday ? date <= today && 'Nothing clocked' : 'Day off';
  return (
    <Card divided>
      <Row wrap gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
        <Text variant="strong" level={2} tone={date === today ? 'accent' : undefined} style={{ flexGrow: 1 }}>
          {formatDay(date)}
        </Text>
        {!!holiday && <StatusPill label={holiday} tone="accent" icon="flag" />}
        {!!leave && <StatusPill label={describeLeave(leave)} tone="info" icon="calendar" />}
        {pairs.length > 1 && (
          <Text variant="label" tone="secondary">
            {formatMinutes(minutes)}
            {proposedMinutes > 0 && ` + ${formatMinutes(proposedMinutes)} to review`}
          </Text>
        )}
        {pairs.length === 0 && !holiday && !leave && !!quietNote && (
          <Text variant="label" tone="secondary">
            {quietNote}
          </Text>
        )}
      </Row>
      {pairs.map((pair) => (
        <PairRow key={pair.id} pair={pair} onPress={pressOf(pair)} />
      ))}
    </Card>
  );
}
