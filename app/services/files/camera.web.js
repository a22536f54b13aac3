export async function mayUseCamera() {
  // Older browsers reject this question, and ask the person themselves when the camera opens.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => null);
  return permission?.state !== 'denied';
}

export const CAMERA_REMEDY = {
  instructions: 'Open the site settings beside your browser’s address bar, allow the camera, then try again.',
};
