import { useState } from 'react';
import DraftForm from '../../components/Claims/DraftForm';
import Opening from '../../components/Opening';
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
  title: 'This draft is gone',
  message: 'It was deleted, or it is kept only on the device where it was begun.',
};

function Draft({ params, reopen }) {
  const { start, stored, isLost, query } = useClaimStart(params);
  if (start) return <DraftForm draftKey={params.draftKey} start={start} stored={stored} reopen={reopen} />;
  if (!stored.error && !isLost) return <Opening query={query} />;
  return (
    <Screen width="form">
      <EmptyState {...(stored.error ? UNREADABLE : GONE)} />
    </Screen>
  );
}

export default function ClaimForm({ navigation, route: { params } }) {
  const [openings, setOpenings] = useState(0);
  const reopen = (draftKey) => {
    navigation.setParams({ draftKey, templateId: undefined });
    setOpenings((count) => count + 1);
  };
  return <Draft key={`${params.draftKey}/${openings}`} params={params} reopen={reopen} />;
}
