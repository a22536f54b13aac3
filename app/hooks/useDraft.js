import { useCallback, useEffect, useMemo, useState } from 'react';
import useEmployeeStore, { useStoredEntries } from './useEmployeeStore';

const DRAFTS = 'drafts';

/**
 * A form's draft on this device. `draft` is what was stored when the form opened (null for none), so build the
 * form once `isLoading` is false. `save(values)` and `discard()` resolve once written, and reject on failure.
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
  const put = useCallback(
    (entry) =>
      store.update(name, (stored) => {
        if (stored && !readable) throw new Error('An earlier draft could not be opened. Reopen this form.');
        return entry;
      }),
    [store, name, readable],
  );
  const save = useCallback((values) => put({ values, savedAt: new Date().toISOString() }), [put]);
  const discard = useCallback(() => put(null), [put]);

  return {
    draft: opened?.draft ?? null,
    savedAt: opened?.savedAt ?? null,
    isLoading: !opened,
    error: opened?.error ?? null,
    save,
    discard,
  };
}

/** The drafts whose names start with `prefix`, newest first, as `{name, values, savedAt}`; kept current. */
export function useDrafts(prefix) {
  const store = useEmployeeStore(DRAFTS);
  const { entries, isLoading, error } = useStoredEntries(DRAFTS, prefix);
  const drafts = useMemo(
    () =>
      entries
        .map(({ name, value }) => ({ name, ...value }))
        .sort((a, b) => b.savedAt.localeCompare(a.savedAt)),
    [entries],
  );
  return { drafts, isLoading, error, discard: store.remove };
}
