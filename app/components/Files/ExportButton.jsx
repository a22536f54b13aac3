// Saves what `url` answers, with `params` or a `method` and `data`. Other props go to the Button.
import { useState } from 'react';
import { saveDownload } from '../../services/files';
import { showToast } from '../../utils/toast';
import { Button } from '../common';

export default function ExportButton({ url, params, method, data, onSaved, ...buttonProps }) {
  const [isSaving, setIsSaving] = useState(false);

  const save = async () => {
    setIsSaving(true);
    try {
      await saveDownload({ url, params, method, data });
      onSaved?.();
    } catch (error) {
      showToast({
        tone: 'danger',
        title: 'Nothing was exported',
        message: Object.values(error.fields ?? {})[0] ?? error.message,
        action: error.status === 0 ? { label: 'Retry', onPress: save } : undefined,
      });
    } finally {
      setIsSaving(false);
    }
  };

  return (
    <Button
      title="Export"
      variant="outline"
      icon="download-outline"
      loading={isSaving}
      onPress={save}
      {...buttonProps}
    />
  );
}
