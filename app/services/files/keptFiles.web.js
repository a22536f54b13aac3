import { createStore, del, get, set } from 'idb-keyval';
import { fileFromBytes } from './deviceFiles';

const store = createStore('leave-claims-attachments', 'files');
const keyOf = ({ ownerId, localId }) => [ownerId, localId];

// Bytes, not the picked File: that is only a reference, which breaks when the original is moved.
export const writeKeptFile = async (attachment, file) =>
  set(keyOf(attachment), await file.blob.arrayBuffer(), store);

export async function readKeptFile(attachment) {
  const bytes = await get(keyOf(attachment), store);
  return bytes ? fileFromBytes(bytes, attachment) : null;
}

export const deleteKeptFile = (attachment) => del(keyOf(attachment), store);
