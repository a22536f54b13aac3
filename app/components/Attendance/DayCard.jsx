import { SPACING } from '../../constants';
import { describeFigures, describeLeave, FLAGS, formatSpan } from '../../utils/attendance';
import { dotted, formatDay, formatMinutes } from '../../utils/format';
import { Card, ListRow, Row, StatusPill, Text } from '../common';
import Flags from './Flags';

const PAIR_PILLS = {
  open: { label: 'In progress', tone: 'success', icon: 'radio-button-on' },
  awaiting_review: { status: 'pending', label: 'Awaiting review' },
  queued: { status: 'queued' },
  voided: { label: 'Removed', tone: 'neutral', icon: 'trash' },
  approved: { status: 'approved' },
  corrected: { label: 'Corrected', tone: 'info', icon: 'create' },
  rejected: { status: 'rejected' },
};

/** Why a pair's hours are not simply the time between its two ends. */
function explain(pair) {
  const { status, correction, recorded, inDate, inAt, outAt, minutes, proposedMinutes } = pair;
  const isShown = correction?.inAt === inAt && correction.outAt === outAt;
  const length = outAt ? Math.floor((Date.parse(outAt) - Date.parse(inAt)) / 60_000) : 0;
  const counted = minutes + proposedMinutes;
  return [
    pair.siteName,
    status === 'awaiting_review' &&
      (correction.void ? 'Removal asked for' : !isShown && `Asked for: ${formatSpan(correction, inDate)}`),
    recorded &&
      (recorded.inAt !== inAt || recorded.outAt !== outAt) &&
      `Recorded ${formatSpan(recorded, inDate)}`,
    counted > 0 && counted < length && 'Overlaps time already counted',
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
  const isAbsent = day.flags.includes('absent');
  const quietNote = workday ? date <= today && !isAbsent && 'Nothing clocked' : 'Day off';
  const total = minutes + proposedMinutes;
  const showsTotal = total > 0 && (pairs.length > 1 || total !== pairs[0].minutes + pairs[0].proposedMinutes);
  const figures = dotted(describeFigures(day));
  return (
    <Card divided>
      <Row wrap gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
        <Text variant="strong" level={2} tone={date === today ? 'accent' : undefined} style={{ flexGrow: 1 }}>
          {formatDay(date)}
        </Text>
        {!!holiday && <StatusPill label={holiday} tone="accent" icon="flag" />}
        {!!leave && <StatusPill label={describeLeave(leave)} tone="info" icon="calendar" />}
        {isAbsent && <StatusPill {...FLAGS.absent} />}
        {!!day.closed && <StatusPill status="closed" />}
        {showsTotal && (
          <Text variant="strong">
            {[
              minutes > 0 && formatMinutes(minutes),
              proposedMinutes > 0 && `${formatMinutes(proposedMinutes)} to review`,
            ]
              .filter(Boolean)
              .join(' + ')}
          </Text>
        )}
        {pairs.length === 0 && !holiday && !leave && !!quietNote && (
          <Text variant="label" tone="secondary">
            {quietNote}
          </Text>
        )}
        {!!figures && (
          <Text variant="label" tone="secondary" style={{ width: '100%' }}>
            {figures}
          </Text>
        )}
      </Row>
      {pairs.map((pair) => (
        <PairRow key={pair.id} pair={pair} onPress={pressOf(pair)} />
      ))}
    </Card>
  );
}
