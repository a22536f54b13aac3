export async function mayUseCamera() {
  // Plain HTTP is always told "denied", which is about live video and does not stop a photo.
  if (!window.isSecureContext) return true;
  // Older browsers reject this question, and ask the person themselves when the camera opens.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => null);
  return permission?.state !== 'denied';
}

export const CAMERA_REMEDY = {
  instructions: 'Open the site settings beside your browser’s address bar, allow the camera, then try again.',
};
