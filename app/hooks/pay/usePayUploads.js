import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { pickDocuments, releaseFile, uploadFile } from '../../services/files';

const UPLOADS_AT_ONCE = 3;

/** Picks and uploads into the form's `files`. No copy of a pay document stays on the device. */
export default function usePayUploads(form, { types, multiple }) {
  const { files } = form.values;
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const controller = useRef();
  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  async function uploadAll(picked) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const shares = picked.map(() => 0);
    const inTurn = pLimit(UPLOADS_AT_ONCE);

    function noteProgress(index, share) {
      shares[index] = share;
      setProgress(Math.floor((100 * shares.reduce((sum, one) => sum + one)) / picked.length) / 100);
    }

    async function upload(file, index) {
      try {
        return await uploadFile(file, { signal, onProgress: (share) => noteProgress(index, share) });
      } catch (error) {
        if (!signal.aborted) setFailures((before) => [...before, `${file.name}: ${error.message}`]);
        return [];
      } finally {
        noteProgress(index, 1);
        releaseFile(file);
      }
    }

    setProgress(0);
    const uploaded = await Promise.all(picked.map((file, index) => inTurn(upload, file, index)));
    setProgress(null);
    return uploaded.flat();
  }

  // Files can be removed while others upload.
  const latest = useRef(files);
  useEffect(() => {
    latest.current = files;
  });

  async function choose() {
    const picked = await pickDocuments({ types, multiple }).catch((error) => setFailures([error.message]));
    if (!picked?.length) return;
    setFailures([]);
    const uploaded = await uploadAll(picked);
    if (uploaded.length > 0) form.setValue('files', multiple ? [...latest.current, ...uploaded] : uploaded);
  }

  return {
    files,
    progress,
    failures,
    choose,
    cancel,
    remove: (file) =>
      form.setValue(
        'files',
        files.filter((other) => other !== file),
      ),
    clear: () => form.setValue('files', []),
  };
}
