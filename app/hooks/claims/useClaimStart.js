import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { itemsOf } from '../../components/common';
import { useActiveClaimTemplates, useClaimQuery, useClaimTemplateQuery } from '../../services/api/claims';
import { blankValues, toFormValues } from '../../utils/claimsForm';
import useCompanyTime from '../useCompanyTime';
import useDraft from '../useDraft';
import useFreshAnswer from './useFreshAnswer';
import { draftNameOf } from './useLocalDrafts';

/** What the claim form opens with: this device's draft, else the server's, else a blank of the template. */
export default function useClaimStart({ draftKey, claimId, templateId }) {
  const { today } = useCompanyTime();
  const stored = useDraft(draftNameOf(draftKey));
  const [start, setStart] = useState();
  const claimQuery = useClaimQuery((!start && claimId) || skipToken);
  const claim = useFreshAnswer(claimQuery);
  const templateQuery = useClaimTemplateQuery(templateId ?? skipToken);
  const template =
    itemsOf(useActiveClaimTemplates().data).find(({ id }) => id === templateId) ?? templateQuery.data;

  function findStart() {
    if (stored.draft) return stored.draft;
    if (claim)
      return {
        template: claim.template,
        values: toFormValues(claim),
        claimId,
        serverSavedAt: claim.savedAt,
        isOnServer: true,
      };
    return template && { template, values: blankValues(today) };
  }

  const found = !start && !stored.isLoading && !stored.error && findStart();
  if (found) setStart(found);
  const isLost = !stored.isLoading && !stored.draft && !claimId && !templateId;
  return { start, stored, isLost, query: claimId ? claimQuery : templateQuery };
}
