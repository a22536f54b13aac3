import { useState } from 'react';
import printFile from '../../services/files/printFile';
import saveFile from '../../services/files/saveFile';
import { loadSource, sourceKey } from '../../services/files/sources';
import useLoadedFile from './useLoadedFile';

const UNREADABLE = { message: 'The file is damaged, or is of a kind that cannot be shown here.' };

export default function useDocument(source) {
  const loaded = useLoadedFile((options) => loadSource(source, options), sourceKey(source));
  const { file } = loaded;
  // What is known of one file says nothing of the next.
  const [notes, setNotes] = useState({});
  const { password, isLocked, page, failure, busyAction, actionError } = notes.file === file ? notes : {};
  const note = (changes) => setNotes((before) => ({ ...(before.file === file && before), file, ...changes }));

  async function perform(name, action) {
    note({ busyAction: name, actionError: null });
    try {
      await action();
      note({ busyAction: null });
    } catch (error) {
      note({ busyAction: null, actionError: error });
    }
  }

  return {
    file,
    error: loaded.error ?? failure,
    retry: loaded.retry,
    password,
    isLocked,
    page,
    busyAction,
    actionError,
    onPage: (current) => note({ page: current }),
    onLocked: () => note({ isLocked: true }),
    onError: (error = UNREADABLE) => note({ failure: error }),
    unlock: (typed) => note({ password: typed, isLocked: false }),
    save: () => perform('save', () => saveFile(file)),
    print: () => perform('print', () => printFile(file, password)),
  };
}
