import { useState } from 'react';
import { showCount } from '../../../core/approvals/rules/counts';
import { LIMITS } from '../../../core/common/limits';
import kinds from '../../components/Approvals/kinds';
import {
  useApprovalCountsQuery,
  useApprovalQueueInfiniteQuery,
  useDecideStepsMutation,
} from '../../services/api/approvals';
import { useHomeQuery } from '../../services/api/home';
import useAction from '../useAction';
import useRefreshInView from '../useRefreshInView';
import useInbox from './useInbox';

function filtersFor(counts, chosenKind) {
  const offered = Object.keys(kinds).filter((kind) => counts[kind] > 0 || kind === chosenKind);
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const option = (value, label, count) => ({ value, label, count: count > 0 && showCount(count) });
  return [option('', 'All', total), ...offered.map((kind) => option(kind, kinds[kind].label, counts[kind]))];
}

export default function useQueue() {
  const [kind, setKind] = useState('');
  const [checkedIds, setCheckedIds] = useState(null);
  const [results, setResults] = useState(null);
  const query = useApprovalQueueInfiniteQuery({ order: 'oldest', itemType: kind || undefined });
  const counts = useApprovalCountsQuery();
  const [decideSteps] = useDecideStepsMutation();
  const inbox = useInbox(query);
  useRefreshInView(counts);
  // The badges count from Home, and must not lag behind this list.
  useRefreshInView(useHomeQuery());

  const { steps } = inbox;
  const checkable = steps.slice(0, LIMITS.pageSize);
  const checked = steps.filter(({ id }) => checkedIds?.includes(id));
  const isEveryChecked = checked.length >= checkable.length;

  function filterBy(value) {
    setKind(value);
    setCheckedIds(checkedIds && []);
    inbox.startOver();
  }

  const stopSelecting = () => setCheckedIds(null);

  const approval = useAction({
    send: () => decideSteps({ ids: checked.map(({ id }) => id), decision: 'approved' }).unwrap(),
    done({ items }) {
      setResults(items.map((result, index) => ({ ...result, row: checked[index] })));
      stopSelecting();
      inbox.startOver();
    },
    failure: 'Nothing was approved',
  });

  function checkboxProps({ id }) {
    const isChecked = checkedIds.includes(id);
    const toggle = () =>
      setCheckedIds(isChecked ? checkedIds.filter((other) => other !== id) : [...checkedIds, id]);
    return { checked: isChecked, onPress: toggle };
  }

  return {
    query,
    inbox,
    kind,
    filters: filtersFor(counts.data ?? {}, kind),
    filterBy,
    rowProps: checkedIds ? checkboxProps : inbox.rowProps,
    selection: {
      isOn: Boolean(checkedIds),
      count: checked.length,
      isEveryChecked,
      start: () => setCheckedIds([]),
      stop: stopSelecting,
      toggleAll: () => setCheckedIds(isEveryChecked ? [] : checkable.map(({ id }) => id)),
      approve: approval.run,
      isSending: approval.isRunning,
    },
    results,
    closeResults: () => setResults(null),
  };
}
