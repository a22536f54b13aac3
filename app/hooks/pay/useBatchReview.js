import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import {
  useAcceptPaySuggestionsMutation,
  usePayEntriesInfiniteQuery,
  usePayMissingInfiniteQuery,
} from '../../services/api/pay';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';

export default function useBatchReview({ id, counts }) {
  const [group, setGroup] = useState(['unmatched', 'doubled'].find((name) => counts[name] > 0) ?? 'matched');
  const [sheet, setSheet] = useState(null);
  const [accept, { isLoading: isAccepting }] = useAcceptPaySuggestionsMutation();
  const isMissing = group === 'missing';
  const entries = usePayEntriesInfiniteQuery(isMissing ? skipToken : { id, show: group });
  const missing = usePayMissingInfiniteQuery(isMissing ? { id } : skipToken);

  async function acceptSuggestions() {
    const isSure = await confirm({
      title: `Accept ${counts.suggested} suggestions?`,
      message:
        'Each goes to the person suggested beside it. Open a few first. Entries with any other doubt stay held back.',
      confirmLabel: 'Accept',
    });
    const error = isSure && (await accept({ id })).error;
    if (error) showToast({ tone: 'danger', title: 'Nothing was accepted', message: error.message });
  }

  return {
    group,
    setGroup,
    query: isMissing ? missing : entries,
    sheet,
    setSheet,
    acceptSuggestions,
    isAccepting,
  };
}
