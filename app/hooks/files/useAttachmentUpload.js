import { useEffect, useEffectEvent, useState } from 'react';
import { ensureUploaded } from '../../services/files';
import useOnline from '../useOnline';

/** Uploads an attachment whenever there is a connection, and hands it back with its `fileId`. */
export default function useAttachmentUpload(attachment, onUploaded) {
  const isOnline = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [report, setReport] = useState({});
  const waitingId = attachment?.fileId ? null : attachment?.localId;
  const upload = useEffectEvent((onProgress) => ensureUploaded(attachment, { onProgress }));
  const finish = useEffectEvent((fileId) => onUploaded({ ...attachment, fileId }));

  useEffect(() => {
    if (!waitingId || !isOnline) return undefined;
    let isCurrent = true;
    upload((progress) => isCurrent && setReport({ progress })).then(
      (fileId) => isCurrent && finish(fileId),
      (error) => isCurrent && setReport({ error }),
    );
    return () => {
      isCurrent = false;
      setReport({});
    };
  }, [waitingId, isOnline, attempt]);

  let status = 'uploading';
  if (!waitingId) status = 'uploaded';
  else if (!isOnline) status = 'waiting';
  else if (report.error) status = 'failed';

  return {
    status,
    progress: report.progress ?? 0,
    error: report.error,
    retry: () => setAttempt(attempt + 1),
  };
}
