import { RADIUS, SPACING } from '../../constants';
import Card from './Card';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';

const TITLE_WIDTHS = ['55%', '70%', '45%', '62%'];

// A card of ListRows, as it looks while loading.
export default function SkeletonRows({ rows = 4 }) {
  return (
    <Card divided accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
          <Skeleton width={40} height={40} radius={RADIUS.md} />
          <Stack grow gap="sm">
            <Skeleton width={TITLE_WIDTHS[row % TITLE_WIDTHS.length]} />
            <Skeleton width="35%" height={10} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
