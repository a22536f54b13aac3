import { describePlace, formatDistance } from '../../utils/attendance';
import { Card, Row, Stack, Text } from '../common';
import FenceDrawing from './FenceDrawing';

function describe(fix, place) {
  if (!fix) return { title: 'Finding your position…', note: 'It is read only while this screen is open.' };
  if (!place) return { title: 'Position found', note: 'The server will check it against your work sites.' };
  const { inside, site, distanceM } = place;
  if (!site)
    return { title: 'No work site is set up', note: 'You can clock. It will be flagged as outside.' };
  return {
    tone: inside ? 'success' : 'warning',
    title: describePlace({ insideGeofence: inside, siteName: site.name, distanceM }),
    note: !inside && 'You can still clock. It will be flagged.',
  };
}

export default function PlaceCard({ fix, place, wantsSelfie }) {
  const { tone, title, note } = describe(fix, place);
  const lines = [
    fix && `Accurate to ${formatDistance(fix.accuracyM)}`,
    note,
    wantsSelfie && 'Clocking in takes a selfie.',
  ];
  return (
    <Card>
      <Row gap="lg">
        <FenceDrawing place={place} fix={fix} tone={tone} />
        <Stack grow gap="xxs">
          <Text variant="heading" tone={tone}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="label" tone="secondary">
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}
