import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshAfterStaffChanges } from '../../services/api/people';
import { FILE_TYPES, pickDocuments, releaseFile, uploadFile } from '../../services/files';

function withCounts(answer) {
  const counts = { create: 0, update: 0, unchanged: 0, error: 0 };
  for (const { action } of answer.rows) counts[action] += 1;
  return { ...answer, counts };
}

/** `sheet` is the `file` and `dateOrder` that gave the `preview`, so what is imported is what was shown. */
export default function useStaffImport() {
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState({});
  const [outcome, setOutcome] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);
  const { file, dateOrder } = sheet;

  useEffect(
    () => () => {
      if (file) releaseFile(file);
    },
    [file],
  );

  async function attempt(task, work) {
    setBusyWith(task);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(failure);
    } finally {
      setBusyWith(null);
    }
  }

  const send = async (chosen, params) =>
    withCounts(await uploadFile(chosen, { url: '/employees/import', params }));

  async function preview(chosen, order) {
    const answer = await send(chosen, { dryRun: true, dateOrder: order });
    setSheet({ file: chosen, dateOrder: order, preview: answer });
  }

  async function chooseFile() {
    const [chosen] = await pickDocuments({ types: FILE_TYPES.sheet }).catch((failure) => {
      setError(failure);
      return [];
    });
    if (!chosen) return;
    setSheet({ file: chosen });
    await attempt('reading', () => preview(chosen));
  }

  return {
    ...sheet,
    outcome,
    busyWith,
    error,
    chooseFile,
    chooseDateOrder: (order) => attempt('reading', () => preview(file, order)),
    commit: () =>
      attempt('importing', async () => {
        setOutcome((await send(file, { dateOrder })).counts);
        dispatch(refreshAfterStaffChanges());
      }),
  };
}
