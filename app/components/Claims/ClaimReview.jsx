import { Banner, Stack } from '../common';
import ClaimItems from './ClaimItems';
import ClaimSummary from './ClaimSummary';
import Sentences from './Sentences';

/** A claim as its approver sees it, with each receipt open beside its item. */
export default function ClaimReview({ item: claim }) {
  return (
    <Stack gap="xl">
      <ClaimSummary claim={claim} />
      {claim.status === 'pending' && claim.templateChanges.length > 0 && (
        <Banner title={`Made on version ${claim.templateVersion} of this form`} message="Since then:">
          <Sentences list={claim.templateChanges} />
        </Banner>
      )}
      <ClaimItems key={claim.id} claim={claim} showsReceipts />
    </Stack>
  );
}
