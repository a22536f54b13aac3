// Saves what `url` answers, with `params` or a `method` and `data`: as a workbook, or by the quieter button as CSV.
import { useState } from 'react';
import { saveDownload } from '../../services/files';
import { showToast } from '../../utils/toast';
import { Button, Row } from '../common';

export default function ExportButton({
  title = 'Export',
  variant = 'outline',
  size,
  disabled,
  params,
  onSaved,
  ...request
}) {
  const [savingAs, setSavingAs] = useState(null);

  const save = async (format) => {
    setSavingAs(format);
    try {
      await saveDownload({ ...request, params: { ...params, format } });
      onSaved?.();
    } catch (error) {
      showToast({
        tone: 'danger',
        title: 'Nothing was exported',
        message: Object.values(error.fields ?? {})[0] ?? error.message,
        action: error.status === 0 ? { label: 'Retry', onPress: () => save(format) } : undefined,
      });
    } finally {
      setSavingAs(null);
    }
  };

  const saving = (format) => ({
    size,
    loading: savingAs === format,
    disabled: disabled || (savingAs !== null && savingAs !== format),
    onPress: () => save(format),
  });

  return (
    <Row wrap gap="sm" justify="center" style={{ maxWidth: '100%' }}>
      <Button
        title={`${title} for Excel`}
        variant={variant}
        icon="download-outline"
        style={{ flexGrow: 1 }}
        {...saving('xlsx')}
      />
      <Button title="As CSV" label={`${title} as CSV`} variant="plain" {...saving('csv')} />
    </Row>
  );
}
