import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  choosePhoto,
  discardAttachment,
  keepAttachment,
  recoverPhoto,
  takePhoto,
} from '../../services/files';
import { chooseAttachmentFile } from '../../services/files/picking';
import useSession from '../useSession';

const PICKERS = { camera: takePhoto, library: choosePhoto, files: chooseAttachmentFile };

export default function useAttachmentPicker({ value, onChange, onBeforePick, recoveryKey }) {
  const ownerId = useSession().employee.id;
  const askedBy = recoveryKey && `${ownerId}/${recoveryKey}`;
  const [isChoosing, setIsChoosing] = useState(false);
  const [busySource, setBusySource] = useState(null);
  const [removed, setRemoved] = useState(null);
  const [error, setError] = useState(null);

  // The form goes on changing while a picker is open.
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = { value, onChange };
  });

  // A removed file stays on the device for as long as it can be put back.
  const restored = useRef(null);
  useEffect(() => {
    restored.current = null;
    return () => {
      if (restored.current !== removed) discardAttachment(removed);
    };
  }, [removed]);

  function replaceWith(attachment) {
    const previous = latest.current.value;
    setRemoved(null);
    latest.current.onChange(attachment);
    return discardAttachment(previous);
  }

  async function attach(file) {
    if (!file) return;
    await replaceWith(await keepAttachment(file, ownerId));
    // Not sooner: iOS drops a picker that is presented while a sheet is closing.
    setIsChoosing(false);
  }

  async function pickFrom(source) {
    setError(null);
    setBusySource(source);
    try {
      const saving = onBeforePick?.();
      // Android may kill the app behind its picker. A browser cannot wait: WebKit opens one only within the tap itself.
      if (Platform.OS !== 'web') await saving;
      const [file] = await Promise.all([PICKERS[source]({ askedBy }), saving]);
      await attach(file);
    } catch (failure) {
      setError(failure);
    } finally {
      setBusySource(null);
    }
  }

  const recover = useEffectEvent(() =>
    recoverPhoto({ askedBy })
      .then(attach)
      .catch((failure) => {
        setError(failure);
        setIsChoosing(true);
      }),
  );
  useEffect(() => {
    if (askedBy) recover();
  }, [askedBy]);

  return {
    isChoosing,
    busySource,
    error,
    pickFrom,
    open() {
      setError(null);
      // Some browsers never say that their picker was dismissed.
      setBusySource(null);
      setIsChoosing(true);
    },
    close: () => setIsChoosing(false),
    removed,
    remove() {
      setRemoved(value);
      onChange(null);
    },
    undoRemoval() {
      restored.current = removed;
      setRemoved(null);
      onChange(removed);
    },
  };
}
