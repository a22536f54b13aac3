// The pickers, the image manipulator and the PDF view, over expo-file-system's own in-memory mock.
// Each refuses what its library's Kotlin and Swift refuse.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform, Text } from 'react-native';
import { failIfBroken, nativeError, pdfContent, phone, photo, photoSize } from './device';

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

async function pick(call) {
  failIfBroken(call);
  return pickerResult(await phone.picks.shift());
}

export const documentPicker = { getDocumentAsync: () => pick('getDocumentAsync') };

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.permissions.camera }),
  launchImageLibraryAsync: () => pick('launchImageLibraryAsync'),
  async launchCameraAsync(options) {
    if (!phone.permissions.camera) throw nativeError('launchCameraAsync');
    phone.cameraShots.push(options);
    return pick('launchCameraAsync');
  },
  // Android's alone. It gives a photo once, and nothing at all for a camera that was closed without one.
  async getPendingResultAsync() {
    const { pendingPhoto } = phone;
    if (Platform.OS !== 'android' || !pendingPhoto) return null;
    phone.pendingPhoto = null;
    failIfBroken('getPendingResultAsync');
    return pickerResult([pendingPhoto]);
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
  // Closing the share sheet resolves just as sharing does.
  async shareAsync(uri) {
    failIfBroken('shareAsync');
    const file = new File(uri);
    if (!uri.startsWith('file:') || !file.exists) throw nativeError('shareAsync');
    phone.shared.push({ name: file.name, text: file.textSync() });
  },
};

export function PdfView({ source, password, onLoadComplete, onError }) {
  const content = pdfContent(new File(source.uri).bytesSync());
  const isLocked = Boolean(content.password) && content.password !== password;
  // iOS names the file in its message.
  const damage = content.isDamaged && `Load pdf failed. path=${source.uri}`;
  const failure = isLocked ? 'Password required or incorrect password.' : damage;
  const report = useEffectEvent(() => (failure ? onError(new Error(failure)) : onLoadComplete(1)));
  useEffect(() => {
    report();
  }, [password]);
  return failure ? null : createElement(Text, null, content.text);
}
