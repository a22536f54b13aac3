import { open } from 'node:fs/promises';

const END_MARKER = '%%EOF';
const OBJECT_START = ' obj';
const STEP_BYTES = 64 * 1024;

/** A whole PDF has its end marker after its last object. The file is read backwards, as far as either. */
export async function isCutOffPdf({ path, size }) {
  const file = await open(path);
  try {
    const buffer = Buffer.alloc(STEP_BYTES + END_MARKER.length);
    for (let end = size; end > 0; end -= STEP_BYTES) {
      const { bytesRead } = await file.read({ buffer, position: Math.max(0, end - STEP_BYTES) });
      const [marker, object] = [END_MARKER, OBJECT_START].map((text) =>
        buffer.subarray(0, bytesRead).lastIndexOf(text),
      );
      if (marker !== object) return marker < object;
    }
    return true;
  } finally {
    await file.close();
  }
}
