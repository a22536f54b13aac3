import { describeDays } from '../../../core/leave/rules/days';
import { formatDate } from '../../utils/format';
import { formatPeriod, formatRuns } from '../../utils/leaveText';
import { Card, DetailRow, ListRow, StatusPill, Text } from '../common';
import { FileThumbnail } from '../Files';
import DateTile from './DateTile';

export default function RequestFacts({ request, showsName = false }) {
  return (
    <Card divided>
      <ListRow
        leading={<DateTile date={request.startDate} tone="accent" />}
        title={request.leaveTypeName}
        subtitle={formatPeriod(request)}
        trailing={<StatusPill status={request.status} />}
      />
      {showsName && <DetailRow label="Employee" value={request.employeeName} />}
      <DetailRow label="Length" strong value={describeDays(request.days)} />
      <DetailRow label="Days counted">
        {formatRuns(request.dates).map((run) => (
          <Text key={run} style={{ alignSelf: 'flex-end' }}>
            {run}
          </Text>
        ))}
      </DetailRow>
      {!!request.eventDate && <DetailRow label="Date of the event" value={formatDate(request.eventDate)} />}
      {!!request.reason && <DetailRow label="Reason" value={request.reason} />}
      {!!request.attachmentId && (
        <DetailRow label="Attachment">
          <FileThumbnail fileId={request.attachmentId} label="Attachment" />
        </DetailRow>
      )}
    </Card>
  );
}
