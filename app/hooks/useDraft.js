import { useCallback, useEffect, useMemo, useState } from 'react';
import useEmployeeStore, { useStoredEntries } from './useEmployeeStore';

const DRAFTS = 'drafts';

const toEntry = (values) => ({ values, savedAt: new Date().toISOString() });

/**
 * A form's draft on this device. `draft` is what was stored when the form opened (null for none), so build the
 * form once `isLoading` is false. `save(values)` and `discard()` resolve once written, and reject on failure.
 * `update(change)` stores `change(stored)` unless that is undefined, and `watch(listener)` hears of every write.
 */
export default function useDraft(name) {
  const store = useEmployeeStore(DRAFTS);
  const [read, setRead] = useState(null);
  const opened = read?.name === name ? read : null;

  useEffect(() => {
    store.read(name).then(
      (entry) => setRead({ name, draft: entry?.values ?? null, savedAt: entry?.savedAt ?? null }),
      (error) => setRead({ name, error }),
    );
  }, [store, name]);

  // A draft that could not be read was never shown, so the form on screen must not replace it.
  const readable = Boolean(opened && !opened.error);
  const update = useCallback(
    (change) =>
      store.update(name, (stored) => {
        if (stored && !readable) throw new Error('An earlier draft could not be opened. Reopen this form.');
        const values = change(stored?.values ?? null);
        return values && toEntry(values);
      }),
    [store, name, readable],
  );
  const save = useCallback((values) => update(() => values), [update]);
  const discard = useCallback(() => update(() => null), [update]);
  const watch = useCallback(
    (listener) => {
      const tell = (entry) => listener(entry?.values ?? null);
      return store.subscribe((written) => written === name && store.read(name).then(tell, () => {}));
    },
    [store, name],
  );

  return {
    draft: opened?.draft ?? null,
    savedAt: opened?.savedAt ?? null,
    isLoading: !opened,
    error: opened?.error ?? null,
    save,
    discard,
    update,
    watch,
  };
}

/** The drafts whose names start with `prefix`, newest first, as `{name, values, savedAt}`; kept current. */
export function useDrafts(prefix) {
  const { entries, isLoading, error } = useStoredEntries(DRAFTS, prefix);
  const drafts = useMemo(
    () =>
      entries
        .map(({ name, value }) => ({ name, ...value }))
        .sort((a, b) => b.savedAt.localeCompare(a.savedAt)),
    [entries],
  );
  return { drafts, isLoading, error };
}

/** Reads and writes drafts by name, outside their forms. */
export function useDraftShelf() {
  const store = useEmployeeStore(DRAFTS);
  return {
    list: async (prefix) => (await store.list(prefix)).map(({ value }) => value),
    save: (name, values) => store.write(name, toEntry(values)),
    discard: store.remove,
  };
}
