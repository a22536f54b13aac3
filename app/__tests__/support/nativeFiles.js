// The pickers, the image manipulator and the PDF view, over expo-file-system's own in-memory mock.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useEffectEvent } from 'react';
import { Text } from 'react-native';
import { pdfContent, phone, photo, photoSize } from './device';

function cacheCopy(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return file.uri;
}

function pickerResult(files) {
  if (!files) return { canceled: true, assets: null };
  const assets = files.map(({ name, mediaType, bytes }) => ({
    uri: cacheCopy(bytes),
    name,
    fileName: name,
    mimeType: mediaType,
  }));
  return { canceled: false, assets };
}

const pick = async () => pickerResult(await phone.picks.shift());

export const documentPicker = { getDocumentAsync: pick };

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.permissions.camera }),
  launchImageLibraryAsync: pick,
  launchCameraAsync(options) {
    phone.cameraShots.push(options);
    return pick();
  },
  async getPendingResultAsync() {
    const { pendingPhoto } = phone;
    phone.pendingPhoto = null;
    return pendingPhoto && pickerResult([pendingPhoto]);
  },
};

function manipulate(uri) {
  let picture = photoSize(new File(uri).bytesSync());
  const release = () => {};
  const context = {
    release,
    resize(size) {
      picture = { ...picture, ...size };
      return context;
    },
    renderAsync: async () => ({
      ...picture,
      release,
      async saveAsync(options) {
        phone.savedPhotos.push({ width: picture.width, height: picture.height, ...options });
        return { uri: cacheCopy(photo(picture).bytes) };
      },
    }),
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

export const sharing = {
  async shareAsync(uri) {
    const file = new File(uri);
    phone.shared.push({ name: file.name, text: file.textSync() });
  },
};

export function PdfView({ source, password, onLoadComplete, onError }) {
  const content = pdfContent(new File(source.uri).bytesSync());
  const isLocked = Boolean(content.password) && content.password !== password;
  const report = useEffectEvent(() =>
    isLocked ? onError(new Error('Password required or incorrect password.')) : onLoadComplete(1),
  );
  useEffect(() => {
    report();
  }, [password]);
  return isLocked ? null : createElement(Text, null, content.text);
}
