import { useContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { firstFew } from '../../../core/common/lists';
import { WhileLockedContext } from '../../components/common/contexts';
import { refreshAfterStaffChanges } from '../../services/api/people';
import { FILE_TYPES, pickDocuments, releaseFile, uploadFile } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { plural } from '../../utils/format';
import newId from '../../utils/newId';

const WESTERN = 'windows-1252';

function withCounts(answer) {
  const counts = {
    create: 0,
    update: 0,
    unchanged: 0,
    error: 0,
    kept: answer.rows.filter(({ kept }) => kept.length > 0).length,
  };
  for (const { action } of answer.rows) counts[action] += 1;
  return { ...answer, counts };
}

async function send(file, { mapping, ...params }, idempotencyKey) {
  const request = {
    url: '/employees/import',
    params: { ...params, mapping: JSON.stringify(mapping) },
    idempotencyKey,
  };
  return withCounts(await uploadFile(file, request));
}

async function readFile(file, options) {
  const preview = await send(file, { ...options, dryRun: true });
  if (preview.needsEncoding && !options.encoding) return readFile(file, { ...options, encoding: WESTERN });
  return { file, options, preview, idempotencyKey: newId() };
}

const agreesToAdmins = (names) =>
  names.length === 0 ||
  confirm({
    title: `Make ${plural(names.length, 'person an admin', 'people admins')}?`,
    message: `${firstFew(names, 10).join(', ')}. An admin can see and change everyone’s records.`,
    confirmLabel: 'Yes, import',
    tone: 'danger',
  });

/** The `file` and the `options` are those that gave the `preview`, so what is imported is what was shown. */
export default function useStaffImport() {
  const dispatch = useDispatch();
  const whileLocked = useContext(WhileLockedContext);
  const [state, setState] = useState({ step: 'start' });
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const { file, options, preview, idempotencyKey } = state;

  useEffect(
    () => () => {
      if (file) releaseFile(file);
    },
    [file],
  );

  async function attempt(work) {
    setBusy(true);
    setError(null);
    await whileLocked(async () => setState(await work())).catch(setError);
    setBusy(false);
  }

  /** An encoding that was only now found to be needed must be seen, and that is done among the columns. */
  const readWith = (next, step) =>
    attempt(async () => {
      const read = await readFile(file, next);
      const { needsSheet, needsMapping, needsEncoding } = read.preview;
      const isOpen = needsSheet || needsMapping || needsEncoding || read.options.encoding !== next.encoding;
      return { ...read, step: isOpen ? 'columns' : step };
    });

  async function chooseFile() {
    const [chosen] = await pickDocuments({ types: FILE_TYPES.sheet }).catch((failure) => {
      setError(failure);
      return [];
    });
    if (!chosen) return;
    setState({ step: 'start', file: chosen });
    await attempt(async () => {
      const read = await readFile(chosen, {});
      // A corrected file has the columns that were already settled.
      const settled = Object.entries(options?.mapping ?? {}).filter(([name]) =>
        read.preview.columns.some((column) => column.name === name),
      );
      const mapped = settled.length > 0 &&
        !read.preview.needsSheet && { ...read.options, mapping: Object.fromEntries(settled) };
      return { ...(mapped ? await readFile(chosen, mapped) : read), step: 'columns' };
    });
  }

  async function commit() {
    if (!(await agreesToAdmins(preview.newAdmins))) return;
    await attempt(async () => {
      const { counts, rows } = await send(file, options, idempotencyKey);
      dispatch(refreshAfterStaffChanges());
      const hasNewStaff = rows.some(({ action, employee }) => action === 'create' && employee.active);
      return { step: 'done', outcome: { ...counts, hasNewStaff } };
    });
  }

  return {
    ...state,
    isBusy,
    error,
    chooseFile,
    chooseSheet: (sheet) => readWith({ sheet }, 'columns'),
    choose: (changes, step = undefined) => readWith({ ...options, ...changes }, step ?? state.step),
    backToColumns() {
      setError(null);
      setState({ ...state, step: 'columns' });
    },
    commit,
  };
}
