import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { itemsOf } from '../../components/common';
import {
  useAcceptPaySuggestionsMutation,
  usePayEntriesInfiniteQuery,
  usePayMissingInfiniteQuery,
} from '../../services/api/pay';
import useAction from '../useAction';

export default function useBatchReview({ id, counts }) {
  const navigation = useNavigation();
  const [group, setGroup] = useState(['unmatched', 'doubled'].find((name) => counts[name] > 0) ?? 'matched');
  const [sheet, setSheet] = useState(null);
  const [accept] = useAcceptPaySuggestionsMutation();
  const isMissing = group === 'missing';
  const entries = usePayEntriesInfiniteQuery(isMissing ? skipToken : { id, show: group });
  const missing = usePayMissingInfiniteQuery(isMissing ? { id } : skipToken);

  const accepting = (unchecked, question) => ({
    question: { ...question, confirmLabel: 'Accept' },
    send: () => accept({ id, unchecked }).unwrap(),
    failure: 'Nothing was accepted',
  });
  const acceptSuggested = useAction(
    accepting(false, {
      title: `Accept ${counts.suggested} suggestions?`,
      message:
        'Each goes to the person suggested beside it, without proof. Open a few first. Entries with any other doubt stay held back.',
    }),
  );
  const acceptUnchecked = useAction(
    accepting(true, {
      title: `Accept ${counts.unchecked} files by their names?`,
      message:
        'Their content is unchecked: they have no text that can be read. A file with the wrong name would go to the wrong person.',
    }),
  );
  const open = (entry) => navigation.navigate('PayEntry', { id, entryId: entry.id, show: group });
  const firstEntry = itemsOf(entries.currentData).find(({ isUsable }) => isUsable);
  const point = () => navigation.navigate('PayLayout', { id, entryId: firstEntry.id });

  return {
    group,
    setGroup,
    query: isMissing ? missing : entries,
    sheet,
    setSheet,
    acceptSuggested,
    acceptUnchecked,
    firstEntry,
    open,
    point,
  };
}
