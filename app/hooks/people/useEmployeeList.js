import { useState } from 'react';
import { MOST_PEOPLE_AT_ONCE } from '../../../core/people/schemas';
import { itemsOf } from '../../components/common';
import { useEmployeesInfiniteQuery } from '../../services/api/people';
import { formatNumber } from '../../utils/format';
import useAction from '../useAction';
import useDebounced from '../useDebounced';

/** The ids of a list's people, as far as one change can take, and whether that `isAll` of them. */
async function readIds(query) {
  let loaded = query;
  while (loaded.hasNextPage && itemsOf(loaded.data).length < MOST_PEOPLE_AT_ONCE) {
    loaded = await query.fetchNextPage();
    if (loaded.isError) throw new Error(loaded.error.message);
  }
  const ids = itemsOf(loaded.data).map(({ id }) => id);
  return {
    ids: ids.slice(0, MOST_PEOPLE_AT_ONCE),
    isAll: !loaded.hasNextPage && ids.length <= MOST_PEOPLE_AT_ONCE,
  };
}

export default function useEmployeeList() {
  const [text, setText] = useState('');
  const [status, setStatus] = useState('current');
  const [filters, setFilters] = useState({});
  // Null while people are not being selected. A selection outlasts a new search, so that it can be built up.
  const [selectedIds, setSelectedIds] = useState(null);

  const search = useDebounced(text.trim()) || undefined;
  const applied = Object.entries(filters).filter(([, id]) => id);
  const query = useEmployeesInfiniteQuery({ search, status, ...Object.fromEntries(applied) });
  const isNarrowed = Boolean(search) || applied.length > 0;

  const selectingAll = useAction({
    send: () => readIds(query),
    done({ ids, isAll }) {
      setSelectedIds(ids);
      return !isAll && { tone: 'warning', title: `Only the first ${formatNumber(ids.length)} are selected` };
    },
    failure: 'Not everyone could be listed',
  });

  return {
    text,
    setText,
    status,
    setStatus,
    filters,
    setFilters,
    filterCount: applied.length,
    query,
    isNarrowed,
    isAlone: !isNarrowed && status === 'current' && query.currentData?.pages[0].items.length === 1,
    selectedIds,
    setSelectedIds,
    selectingAll,
    toggle: (id) =>
      setSelectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
  };
}
