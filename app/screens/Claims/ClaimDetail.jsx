import Trail from '../../components/Approvals/Trail';
import ClaimItems from '../../components/Claims/ClaimItems';
import ClaimSummary from '../../components/Claims/ClaimSummary';
import { Banner, Button, Columns, QueryView, Screen, Stack } from '../../components/common';
import useClaimActions from '../../hooks/claims/useClaimActions';
import { useClaimQuery } from '../../services/api/claims';

export default function ClaimDetail({ route }) {
  const query = useClaimQuery(route.params.id);
  const action = useClaimActions(query.currentData);

  return (
    <Screen footer={action && <Button {...action} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(claim) => (
          <Columns weights={[3, 2]}>
            <Stack gap="xxl">
              {claim.status === 'rejected' && (
                <Banner tone="danger" title="Why it was rejected" message={claim.remark} />
              )}
              <ClaimSummary claim={claim} namesClaimant />
              <ClaimItems key={claim.id} claim={claim} />
            </Stack>
            {claim.trail.length > 0 && <Trail trail={claim.trail} />}
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}
