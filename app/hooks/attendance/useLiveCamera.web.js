import { useCallback, useRef, useState } from 'react';
import encodePhoto from '../../services/files/encodePhoto';
import fileError from '../../services/files/fileError';
import PHOTO_KINDS from '../../services/files/photoKinds';
import useWhileInView from '../useWhileInView';

const FRONT_CAMERA = { video: { facingMode: 'user', width: { ideal: 1280 }, height: { ideal: 960 } } };

const PROBLEMS = {
  NotAllowedError: 'camera_denied',
  NotFoundError: 'camera_absent',
  OverconstrainedError: 'camera_absent',
};

async function openStream() {
  if (!navigator.mediaDevices) throw fileError(window.isSecureContext ? 'camera_absent' : 'camera_insecure');
  try {
    return await navigator.mediaDevices.getUserMedia(FRONT_CAMERA);
  } catch (error) {
    throw fileError(PROBLEMS[error.name] ?? 'camera_busy');
  }
}

const closeStream = (stream) => stream?.getTracks().forEach((track) => track.stop());

function stillOf(video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.convertToBlob();
}

/** Plays the front camera in the `<video>` that takes `videoRef`, while its screen is in view. */
export default function useLiveCamera(onError) {
  const videoRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useWhileInView(
    useCallback(() => {
      const closing = new AbortController();
      const { signal } = closing;
      const play = (stream) => {
        if (signal.aborted) return stream;
        const video = videoRef.current;
        stream
          .getVideoTracks()[0]
          .addEventListener('ended', () => onError(fileError('camera_busy')), { signal });
        video.addEventListener('playing', () => setIsReady(true), { signal });
        video.srcObject = stream;
        // WebKitGTK can freeze when a track is stopped while a video still plays it.
        signal.addEventListener('abort', () => Object.assign(video, { srcObject: null }));
        return stream;
      };
      const opening = openStream().then(play, onError);
      return () => {
        closing.abort();
        setIsReady(false);
        // The browser's question may be answered after the sheet has closed.
        opening.then(closeStream);
      };
    }, [onError]),
  );

  const capture = async () =>
    encodePhoto({ blob: await stillOf(videoRef.current) }, PHOTO_KINDS.selfie, 'Selfie');

  return { videoRef, isReady, capture };
}
