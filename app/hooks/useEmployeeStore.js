import { useEffect, useMemo, useState } from 'react';
import employeeStore from '../services/offline/employeeStore';
import useSession from './useSession';

/** The signed-in employee's durable collection: see services/offline/employeeStore.js. */
export default function useEmployeeStore(collection) {
  const { id } = useSession().employee;
  return useMemo(() => employeeStore(id, collection), [id, collection]);
}

/** A collection's `entries` (`[{name, value}]`) whose names start with `prefix`, kept current, with `isLoading` and `error`. */
export function useStoredEntries(collection, prefix = '') {
  const store = useEmployeeStore(collection);
  const [state, setState] = useState({ entries: [], isLoading: true, error: null });

  useEffect(() => {
    const load = () =>
      store.list(prefix).then(
        (entries) => setState({ entries, isLoading: false, error: null }),
        (error) => setState((last) => ({ ...last, isLoading: false, error })),
      );
    load();
    return store.subscribe((name) => name.startsWith(prefix) && load());
  }, [store, prefix]);

  return state;
}
