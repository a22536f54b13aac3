import { ADVICE } from '../browser.web';
import fileError from './fileError';

async function isDenied() {
  // Plain HTTP is always told "denied", which is about live video and does not stop a photo.
  if (!window.isSecureContext) return false;
  // Older browsers reject this question.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => null);
  return permission?.state === 'denied';
}

/** WebKit opens a picker only within the tap itself, so nothing may be awaited before `launch`. */
export async function withCamera(launch) {
  const result = await launch();
  if (result.canceled && (await isDenied())) throw fileError('camera_denied');
  return result;
}

export const CAMERA_REMEDY = { instructions: ADVICE.allowCamera };
