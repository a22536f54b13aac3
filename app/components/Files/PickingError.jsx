// Explains what takePhoto or another picker threw, with the way to allow a denied camera.
import { CAMERA_REMEDY } from '../../services/files/camera';
import { Banner } from '../common';

export default function PickingError({ error }) {
  if (!error) return null;
  if (error.code !== 'camera_denied') return <Banner tone="danger" message={error.message} />;
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      title={error.message}
      message={CAMERA_REMEDY.instructions}
      action={CAMERA_REMEDY.action}
    />
  );
}
