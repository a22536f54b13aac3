import { describePlace, EVENT_TYPES, formatCoordinates, formatDistance } from '../../utils/attendance';
import { dotted, formatDay } from '../../utils/format';
import { Card, DetailRow, Sheet, Stack } from '../common';
import { FileThumbnail } from '../Files';
import Flags from './Flags';

export default function EventSheet({ event, onClose }) {
  const { type, fullName, flags, photoFileId } = event;
  const hasPosition = event.lat !== null;
  const title = dotted([fullName, EVENT_TYPES[type].noun]);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Stack>
        <Flags flags={flags} />
        <Card divided>
          {flags.includes('offline') && (
            <DetailRow label="On the phone" value={`${formatDay(event.date)}, ${event.time}`} />
          )}
          <DetailRow
            label="Recorded by the server"
            value={`${formatDay(event.recordedDate)}, ${event.recordedTime}`}
          />
          <DetailRow label="Place" value={describePlace(event)} />
          {hasPosition && <DetailRow label="Position" value={formatCoordinates(event)} />}
          {hasPosition && <DetailRow label="Accuracy" value={`±${formatDistance(event.accuracyM)}`} />}
          {!hasPosition && !flags.includes('no_position') && (
            <DetailRow label="Position" value="No longer kept" />
          )}
          {!!photoFileId && (
            <DetailRow label="Selfie">
              <FileThumbnail fileId={photoFileId} label="Selfie" size={120} />
            </DetailRow>
          )}
        </Card>
      </Stack>
    </Sheet>
  );
}
