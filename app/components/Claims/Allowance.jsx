import { describeAllowance } from '../../utils/claimsText';
import { ProgressBar, Stack, Text } from '../common';

/** What is left of a yearly limit. `pending` is what a claim in hand would add to the used part. */
export default function Allowance({ allowance, currency, pending = 0, countsClaim }) {
  const { limit, used, remaining } = allowance;
  return (
    <Stack gap="xs">
      <Text variant="label" tone={Number(remaining) === 0 ? 'warning' : 'secondary'}>
        {describeAllowance(allowance, currency)}
        {!!countsClaim && ', counting this claim'}
      </Text>
      <ProgressBar value={Number(used)} max={Number(limit)} pending={Number(pending)} />
    </Stack>
  );
}
