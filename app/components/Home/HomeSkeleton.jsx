import { RADIUS } from '../../constants';
import { Columns, Skeleton, SkeletonRows, Stack } from '../common';

export default function HomeSkeleton() {
  return (
    <Columns weights={[3, 2]}>
      <Stack>
        <Skeleton height={168} radius={RADIUS.card} />
        <Skeleton height={106} radius={RADIUS.card} />
      </Stack>
      <SkeletonRows />
    </Columns>
  );
}
