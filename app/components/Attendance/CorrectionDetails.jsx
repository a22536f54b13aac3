import { formatSpan } from '../../utils/attendance';
import { formatLongDate, formatMinutes } from '../../utils/format';
import { describeShift } from '../../utils/terms';
import { Banner, Card, DetailRow, Grid, Section, Stack } from '../common';
import EventRow from './EventRow';
import Figure from './Figure';

function Times({ label, span, date, whenOpen = 'Only the start', otherwise }) {
  if (!span) return <Figure label={label} value={otherwise} />;
  const note = span.outAt ? formatMinutes(span.minutes) : whenOpen;
  return <Figure label={label} value={formatSpan(span, date)} note={note} noteTone="secondary" />;
}

function describeRejection({ ifRejected, clocked, inDate }) {
  if (ifRejected) return `${formatSpan(ifRejected, inDate)} (${formatMinutes(ifRejected.minutes)})`;
  return clocked && !clocked.outAt ? 'The shift stays without a clock-out' : 'This shift counts no hours';
}

export default function CorrectionDetails({ item }) {
  const {
    inDate,
    reason,
    source,
    status,
    events,
    clocked,
    asked,
    scheduled,
    otherShifts = [],
    warnings = [],
  } = item;
  const ownLabel = { employee: 'Asked for', automatic: 'To review' }[source] ?? 'Entered';
  return (
    <Stack gap="xxl">
      <Stack>
        {warnings.length > 0 && <Banner tone="warning" title="Check the day" message={warnings.join(' ')} />}
        <Card>
          <Grid minWidth={120} gap="lg">
            <Times label="Clocked" span={clocked} date={inDate} whenOpen="No clock-out" otherwise="Nothing" />
            {!!asked && <Times label={ownLabel} span={asked} date={inDate} />}
            <Times
              label={asked ? 'Approved instead' : ownLabel}
              span={!item.void && item}
              otherwise="Remove the shift"
            />
          </Grid>
        </Card>
        <Card divided>
          <DetailRow label="Day" value={formatLongDate(inDate)} />
          {!!scheduled && <DetailRow label="Scheduled" value={describeShift(scheduled)} />}
          {otherShifts.length > 0 && (
            <DetailRow
              label="Also that day"
              value={otherShifts.map((pair) => formatSpan(pair, inDate)).join(', ')}
            />
          )}
          {status === 'pending' && <DetailRow label="If rejected" value={describeRejection(item)} />}
          <DetailRow label="Reason" value={reason} />
        </Card>
      </Stack>
      {events.length > 0 && (
        <Section title="What was clocked">
          <Card divided>
            {events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </Card>
        </Section>
      )}
    </Stack>
  );
}
