import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../../core/common/dates';
import { recoverPhoto, takePhoto } from '../../services/files';
import useEmployeeStore from '../useEmployeeStore';
import useSession from '../useSession';

const AWAITING = 'awaiting-selfie';
// The clock-in is made where and when the app comes back, so an older photo would not be of that moment.
const RECOVERABLE_MS = 10 * MINUTE_MS;
const mayBeKilled = Platform.OS === 'android';

/**
 * `takeSelfie(punch)` resolves to a file in hand, or to null if the person backs out. When Android has killed the
 * app behind the camera, `onRecovered(punch, file)` carries on at the next start. Only a browser has a `camera` to render.
 */
export default function useSelfie(onRecovered) {
  const { id } = useSession().employee;
  const store = useEmployeeStore('clock');
  const askedBy = `${id}/selfie`;

  const recover = useEffectEvent(async () => {
    const awaited = await store.read(AWAITING);
    if (!awaited) return;
    await store.remove(AWAITING);
    const { type, withoutPosition, deviceTime } = awaited;
    if (Date.now() - Date.parse(deviceTime) > RECOVERABLE_MS) return;
    const file = await recoverPhoto({ kind: 'selfie', askedBy });
    if (file) await onRecovered({ type, withoutPosition }, file);
  });

  useEffect(() => {
    // If this fails the screen shows the person still clocked out, and they clock in again.
    if (mayBeKilled) recover().catch(() => {});
  }, []);

  async function takeSelfie(punch) {
    if (mayBeKilled) await store.write(AWAITING, { ...punch, deviceTime: new Date().toISOString() });
    try {
      return await takePhoto({ kind: 'selfie', askedBy });
    } finally {
      if (mayBeKilled) await store.remove(AWAITING);
    }
  }

  return { takeSelfie, camera: null };
}
