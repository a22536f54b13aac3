// The phone as tests see it. nativeModules.js answers each native call from `phone`; tests steer it with `device`.
import createSignal from '../../utils/createSignal';

export const networkChanged = createSignal();
export const positionChanged = createSignal();

const factoryState = () => ({
  online: true,
  position: { lat: 0, lng: 0, accuracyM: 10 },
  permissions: { camera: true, location: true, preciseLocation: true, locationServices: true },
  locationPrompts: 0,
  locationWatches: 0,
  failingCalls: new Set(),
  keychain: new Map(),
  picks: [],
  pendingPhoto: null,
  cameraShots: [],
  savedPhotos: [],
  shared: [],
  printed: [],
});

export const phone = factoryState();

export const resetPhone = () => Object.assign(phone, factoryState());

/** What Expo's modules reject with. */
export const nativeError = (call) => new Error(`Call to function '${call}' has been rejected.`);

export function failIfBroken(call) {
  if (phone.failingCalls.delete(call)) throw nativeError(call);
}

const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

/** Files for `pickNext`, or for the stand-in's `upload`. `text` makes the bytes differ. */
export const photo = ({ name = 'receipt.jpg', width = 3000, height = 4000, text = name } = {}) => ({
  name,
  mediaType: 'image/jpeg',
  bytes: Buffer.concat([JPEG_BYTES, Buffer.from(JSON.stringify({ width, height, text }))]),
});

export const photoSize = (bytes) => JSON.parse(Buffer.from(bytes).subarray(JPEG_BYTES.length));

/** The mocked viewer shows `text`, once it has the `password`, unless the file `isDamaged`. */
export const pdf = ({ name = 'document.pdf', text = name, password, isDamaged } = {}) => ({
  name,
  mediaType: 'application/pdf',
  bytes: Buffer.from(`%PDF-1.7\n${JSON.stringify({ text, password, isDamaged })}\n%%EOF\n`),
});

export const pdfContent = (bytes) => JSON.parse(Buffer.from(bytes).toString().split('\n')[1]);

export const device = {
  setOnline(online) {
    phone.online = online;
    networkChanged.emit();
  },
  /** `{lat, lng, accuracyM, mocked, ageMs}`, or null for a phone that never gets a fix. */
  setPosition(position) {
    phone.position = position;
    positionChanged.emit();
  },
  /** Any of `camera`, `location`, `preciseLocation` and `locationServices`. */
  setPermissions: (permissions) => Object.assign(phone.permissions, permissions),
  /** What the next camera, library or document picker returns. With nothing queued, the person backs out. */
  pickNext: (...files) => phone.picks.push(files),
  /** Has the next call of a native function, such as 'shareAsync', rejected. */
  failNext: (call) => phone.failingCalls.add(call),
};
