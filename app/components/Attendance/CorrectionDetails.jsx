import { formatSpan } from '../../utils/attendance';
import { formatLongDate, formatMinutes } from '../../utils/format';
import { Card, DetailRow, Section, Stack } from '../common';
import EventRow from './EventRow';

const withLength = (span, date) => `${formatSpan(span, date)} (${formatMinutes(span.minutes)})`;

export default function CorrectionDetails({ item }) {
  const { inDate, reason, status, ifRejected, events } = item;
  return (
    <Stack gap="xxl">
      <Card divided>
        <DetailRow label="Day" value={formatLongDate(inDate)} />
        <DetailRow label="Times" value={withLength(item)} strong />
        {status === 'pending' && (
          <DetailRow
            label="If rejected"
            value={ifRejected ? withLength(ifRejected, inDate) : 'No hours count'}
          />
        )}
        <DetailRow label="Reason" value={reason} />
      </Card>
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
