// Each picker resolves to a file in hand, or to nothing when the person backs out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS } from '../../../core/common/limits';
import { HEIC_TYPES, PDF } from '../../../core/files/rules';
import { withCamera } from './camera';
import { fileFromPicker, releaseFile } from './deviceFiles';
import encodePhoto from './encodePhoto';
import fileError, { failAs } from './fileError';
import { FILE_TYPES, isHeic, isImage } from './mediaTypes';
import PHOTO_KINDS from './photoKinds';

const ASKER_KEY = 'photo-asked-by';
const SLIDE_AWAY_MS = 700;

async function shrinkPhoto(photo, kind) {
  const shrunk = await encodePhoto(photo, PHOTO_KINDS[kind], photo.name.replace(/\.[^.]+$/, '')).catch(
    () => null,
  );
  // Most browsers cannot read HEIC, so it goes as it is and the server makes a JPEG of it.
  const isForServer = !shrunk && isHeic(photo);
  if (isForServer && photo.size <= LIMITS.attachmentBytes) return { ...photo, mediaType: HEIC_TYPES[0] };
  releaseFile(photo);
  if (!shrunk) throw fileError(isForServer ? 'file_too_large' : 'photo_unreadable');
  return shrunk;
}

async function photoFrom(result, kind) {
  const [asset] = result?.assets ?? [];
  if (!asset) return null;
  const name = kind === 'selfie' ? 'Selfie' : (asset.fileName ?? 'Photo');
  return shrinkPhoto(await fileFromPicker(asset, { name, mediaType: asset.mimeType }), kind);
}

// iOS answers while its picker is still sliding away. A sheet that closed then would stay, unseen, over the app.
async function untilPickerHasLeft(picking) {
  const result = await picking.catch(failAs('not_picked'));
  if (Platform.OS === 'ios' && !result.canceled) {
    await new Promise((resolve) => {
      setTimeout(resolve, SLIDE_AWAY_MS);
    });
  }
  return result;
}

// Android may kill the app while the camera is in front. The note says whose photo comes back.
async function remembering(askedBy, launch) {
  if (Platform.OS !== 'android') return untilPickerHasLeft(launch());
  await AsyncStorage.setItem(ASKER_KEY, askedBy ?? '');
  try {
    return await untilPickerHasLeft(launch());
  } finally {
    await AsyncStorage.removeItem(ASKER_KEY);
  }
}

/** `kind` is 'selfie' or 'document'. `askedBy` names the employee and the field, for `recoverPhoto`. */
export async function takePhoto({ kind = 'document', askedBy } = {}) {
  const cameraType = PHOTO_KINDS[kind].camera;
  const result = await withCamera(() =>
    remembering(askedBy, () => launchCameraAsync({ mediaTypes: 'images', cameraType })),
  );
  return photoFrom(result, kind);
}

export async function choosePhoto({ askedBy } = {}) {
  const result = await remembering(askedBy, () => launchImageLibraryAsync({ mediaTypes: 'images' }));
  return photoFrom(result, 'document');
}

/** Resolves to a function for each chosen photo, which reads it. A browser does not keep to the `limit`. */
export async function choosePhotos(limit) {
  const options = { mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: limit };
  const { assets } = await untilPickerHasLeft(launchImageLibraryAsync(options));
  return (assets ?? []).map((asset) => () => photoFrom({ assets: [asset] }, 'document'));
}

/** The photo that `askedBy` was waiting for when Android killed the app, if any. */
export async function recoverPhoto({ kind = 'document', askedBy }) {
  if (Platform.OS !== 'android' || (await AsyncStorage.getItem(ASKER_KEY)) !== askedBy) return null;
  const result = await getPendingResultAsync().catch(failAs('not_picked'));
  if (result) await AsyncStorage.removeItem(ASKER_KEY);
  return photoFrom(result, kind);
}

/** Resolves to a list of files, unchanged. `types` is one of FILE_TYPES. */
export async function pickDocuments({ types, multiple = false }) {
  const { assets } = await untilPickerHasLeft(getDocumentAsync({ type: types, multiple, base64: false }));
  return Promise.all(
    (assets ?? []).map((asset) => fileFromPicker(asset, { name: asset.name, mediaType: asset.mimeType })),
  );
}

/** A PDF or a picture from the device's files, ready to be attached. */
export async function chooseAttachmentFile() {
  const [file] = await pickDocuments({ types: FILE_TYPES.attachment });
  if (!file) return null;
  if (isImage(file.mediaType) || isHeic(file)) return shrinkPhoto(file, 'document');
  if (file.mediaType === PDF && file.size <= LIMITS.attachmentBytes) return file;
  releaseFile(file);
  throw fileError(file.mediaType === PDF ? 'file_too_large' : 'file_type');
}
