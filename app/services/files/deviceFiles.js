// A file in hand is `{uri, name, mediaType, size}`. Temporary ones live in one folder, so that they can be swept.
import { Directory, File, Paths } from 'expo-file-system';
import newId from '../../utils/newId';

const temporaryFolder = () => new Directory(Paths.cache, 'temporary-files');

// Android's file API throws on [ ] | ^, and the PDF viewer misreads : there and % on iOS.
const UNSAFE_IN_NAME = /[/\\"[\]|^:%\p{Cc}]|^\.+$/gu;

/** Uploads and the share sheet show the name on disk, so each file has its own folder and keeps its name. */
export function fileIn(folder, name) {
  return new File(folder, name.replace(UNSAFE_IN_NAME, '_'));
}

function newTemporaryFile(name) {
  const folder = new Directory(temporaryFolder(), newId());
  folder.create({ intermediates: true });
  return fileIn(folder, name);
}

export const describeFile = ({ uri, size }, { name, mediaType }) => ({ uri, size, name, mediaType });

/** Takes over the copy that a picker left in the cache. */
export async function fileFromPicker({ uri }, details) {
  const file = newTemporaryFile(details.name);
  // A content address on Android is the person's original, not a copy.
  await new File(uri)[uri.startsWith('content:') ? 'copy' : 'move'](file);
  return describeFile(file, details);
}

export function fileFromBytes(bytes, details) {
  const file = newTemporaryFile(details.name);
  file.write(bytes);
  return describeFile(file, details);
}

export const readBytes = ({ uri }) => new File(uri).bytes();

/** On a phone a picked file is a copy, which nothing else can change. */
export function requireUnchanged() {}

export function deleteFolder(folder) {
  if (folder.exists) folder.delete();
}

/** Deletes a temporary file. A kept one stays until it is discarded. */
export function releaseFile({ uri }) {
  if (uri.startsWith(temporaryFolder().uri)) deleteFolder(new File(uri).parentDirectory);
}

export function clearTemporaryFiles() {
  deleteFolder(temporaryFolder());
}
