import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { keepAttachment, recoverPhoto, takePhoto } from '../../services/files';
import { confirm } from '../../utils/confirm';
import useEmployeeStore from '../useEmployeeStore';
import useSession from '../useSession';

const AWAITING = 'awaiting-selfie';
const mayBeKilled = Platform.OS === 'android';

// A browser opens the camera only just after a tap, and finding the position may have outlasted that.
const hasFreshTap = () => Platform.OS !== 'web' || navigator.userActivation?.isActive;

const askToOpenCamera = () =>
  confirm({
    title: 'Take a selfie',
    message: 'Your company asks for one when you clock in here.',
    confirmLabel: 'Open camera',
  });

/**
 * Answers `takeSelfie(event)`, which resolves to a kept photo, or to null if the person backs out. When Android
 * has killed the app behind the camera, `onRecovered(event, photo)` carries on at the next start.
 */
export default function useSelfie(onRecovered) {
  const { id } = useSession().employee;
  const store = useEmployeeStore('clock');
  const askedBy = `${id}/selfie`;

  const recover = useEffectEvent(async () => {
    const event = await store.read(AWAITING);
    const file = event && (await recoverPhoto({ kind: 'selfie', askedBy }));
    if (file) await onRecovered(event, await keepAttachment(file, id));
    if (event) await store.remove(AWAITING);
  });

  useEffect(() => {
    // If this fails the screen shows the person still clocked out, and they clock in again.
    if (mayBeKilled) recover().catch(() => {});
  }, []);

  return async function takeSelfie(event) {
    if (!hasFreshTap() && !(await askToOpenCamera())) return null;
    if (mayBeKilled) await store.write(AWAITING, event);
    try {
      const file = await takePhoto({ kind: 'selfie', askedBy });
      return file && (await keepAttachment(file, id));
    } finally {
      if (mayBeKilled) await store.remove(AWAITING);
    }
  };
}
