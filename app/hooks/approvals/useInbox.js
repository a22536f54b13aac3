import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { itemsOf } from '../../components/common';
import { useApprovalStepQuery } from '../../services/api/approvals';
import useLayout from '../useLayout';

// Longer than a double click, whose second half must not decide the request that comes next.
const SETTLE_MS = 600;

/** Which step of a list is open: beside the list at desktop width, and on a screen of its own on a phone. */
export default function useInbox(listQuery) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [chosenId, choose] = useState(null);
  const [isSettling, setSettling] = useState(false);
  const [shownSince, setShownSince] = useState(() => Date.now());
  const steps = itemsOf(listQuery.currentData);

  // Once open, a step stays open, even if a refresh takes it off the list. So none is opened from a stored list.
  const isCurrent =
    !listQuery.isFetching && (listQuery.isError || listQuery.fulfilledTimeStamp >= shownSince);
  if (isWide && !chosenId && steps.length > 0 && isCurrent) choose(steps[0].id);
  const shownId = isWide ? chosenId : null;
  const detail = useApprovalStepQuery(shownId ?? skipToken);

  useEffect(() => {
    const timer = isSettling && setTimeout(setSettling, SETTLE_MS, false);
    return () => clearTimeout(timer);
  }, [isSettling]);

  function moveOn() {
    const index = steps.findIndex(({ id }) => id === shownId);
    setSettling(true);
    choose(steps[index + 1]?.id ?? null);
  }

  return {
    steps,
    shownId,
    detail,
    step: shownId ? detail.currentData : undefined,
    isSettling,
    moveOn,
    startOver() {
      choose(null);
      setShownSince(Date.now());
    },
    rowProps: ({ id }) =>
      isWide
        ? { selected: id === shownId, chevron: false, onPress: () => choose(id) }
        : { onPress: () => navigation.navigate('ApprovalDetail', { id }) },
  };
}
