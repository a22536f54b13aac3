import DraftForm from '../../components/Claims/DraftForm';
import Opening from '../../components/Claims/Opening';
import { EmptyState, Screen } from '../../components/common';
import useClaimStart from '../../hooks/claims/useClaimStart';

const UNREADABLE = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'This draft could not be opened',
  message: 'It is still on this device. Go back and open it again.',
};

const GONE = {
  icon: 'search-outline',
  tone: 'neutral',
  title: 'This draft is not on this device',
  message: 'It was submitted or deleted, or it was begun elsewhere. Look for it among your claims.',
};

function Draft({ params }) {
  const { start, stored, isLost, query } = useClaimStart(params);
  if (start) return <DraftForm draftKey={params.draftKey} start={start} stored={stored} />;
  if (!stored.error && !isLost) return <Opening query={query} />;
  return (
    <Screen width="form">
      <EmptyState {...(stored.error ? UNREADABLE : GONE)} />
    </Screen>
  );
}

export default function ClaimForm({ route: { params } }) {
  return <Draft key={params.draftKey} params={params} />;
}
