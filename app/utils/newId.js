import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer `randomUUID` only over HTTPS, and a server on an office network may have none.
export default function newId() {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
