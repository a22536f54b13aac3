import { useState } from 'react';
import { RADIUS } from '../../constants';
import useLiveCamera from '../../hooks/attendance/useLiveCamera.web';
import useTheme from '../../hooks/useTheme';
import fileError from '../../services/files/fileError';
import { Button, Sheet, Text } from '../common';
import { PickingError } from '../Files';

// The preview is a mirror, as people expect. The photo is not.
const PREVIEW = {
  width: '100%',
  height: 'min(46vh, 400px)',
  objectFit: 'cover',
  borderRadius: RADIUS.lg,
  transform: 'scaleX(-1)',
};

function Viewfinder({ onTaken, onError }) {
  const { colors } = useTheme();
  const { videoRef, isReady, capture } = useLiveCamera(onError);
  const [isTaking, setIsTaking] = useState(false);

  const take = () => {
    setIsTaking(true);
    capture().then(onTaken, () => onError(fileError('camera_busy')));
  };

  return (
    <>
      <video
        ref={videoRef}
        aria-label="Camera preview"
        autoPlay
        muted
        playsInline
        style={{ ...PREVIEW, backgroundColor: colors.field }}
      />
      <Text variant="label" tone="secondary">
        {isReady
          ? 'Your company asks for a selfie when you clock in here.'
          : 'Starting the camera. If your browser asks, allow it.'}
      </Text>
      <Button
        title="Take photo and clock in"
        icon="camera-outline"
        size="large"
        disabled={!isReady}
        loading={isTaking}
        onPress={take}
      />
    </>
  );
}

export default function SelfieSheet({ onTaken, onClose }) {
  const [error, setError] = useState(null);
  return (
    <Sheet visible title="Take a selfie" onClose={onClose}>
      <PickingError error={error} />
      {error ? (
        <Button title="Try again" variant="outline" onPress={() => setError(null)} />
      ) : (
        <Viewfinder onTaken={onTaken} onError={setError} />
      )}
    </Sheet>
  );
}
