import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { itemsOf } from '../../components/common';
import { useClaimDraftQuery } from '../../services/api/claimDrafts';
import { useActiveClaimTemplates, useClaimTemplateQuery } from '../../services/api/claims';
import { fromServer } from '../../utils/claimsCopies';
import { blankValues } from '../../utils/claimsForm';
import useCompanyTime from '../useCompanyTime';
import useDraft from '../useDraft';
import useFreshAnswer from '../useFreshAnswer';
import { draftNameOf } from './useLocalDrafts';

/**
 * What the claim form opens with: this device's draft, else a blank of `templateId`, else the server's draft.
 * The address of a draft that has been submitted leads to its claim.
 */
export default function useClaimStart({ draftKey, templateId }) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const stored = useDraft(draftNameOf(draftKey));
  const [start, setStart] = useState();
  const claimQuery = useClaimDraftQuery(start || templateId ? skipToken : draftKey);
  const claim = useFreshAnswer(claimQuery)?.claim;
  const templateQuery = useClaimTemplateQuery(templateId ?? skipToken);
  const template =
    itemsOf(useActiveClaimTemplates().data).find(({ id }) => id === templateId) ?? templateQuery.data;

  function findStart() {
    if (stored.draft) return stored.draft;
    if (claim?.status === 'draft') return fromServer(claim);
    return template && { template, values: blankValues(today) };
  }

  const isLooking = !start && !stored.isLoading && !stored.error;
  const found = isLooking && findStart();
  if (found) setStart(found);

  const submittedId = isLooking && !found && claim?.id;
  useEffect(() => {
    if (submittedId) navigation.replace('ClaimDetail', { id: submittedId });
  }, [navigation, submittedId]);

  return {
    start,
    stored,
    isLost: isLooking && claim === null,
    query: templateId ? templateQuery : claimQuery,
  };
}
