import { HEIGHT, SPACING } from '../../constants';
import useAttachmentUpload from '../../hooks/files/useAttachmentUpload';
import { IconButton, ProgressBar, Row, Stack, Text } from '../common';
import FileThumbnail from './FileThumbnail';

const NOTES = { uploaded: 'Attached', waiting: 'Saved on this device. Uploads when you are online.' };

export default function AttachedFile({ label, attachment, compact, disabled, onChange, onRemove, style }) {
  const { status, progress, error, retry } = useAttachmentUpload(attachment, onChange);
  const hasFailed = status === 'failed';

  return (
    <Row gap="none" style={[style, { padding: compact ? SPACING.xs : SPACING.sm }]}>
      <FileThumbnail attachment={attachment} label={label} size={compact ? HEIGHT.target : HEIGHT.field} />
      <Stack grow gap="xs" style={{ paddingHorizontal: SPACING.md }}>
        <Text variant="strong" numberOfLines={1}>
          {attachment.name ?? label}
        </Text>
        {status === 'uploading' ? (
          <ProgressBar value={progress} label={`Uploading ${label}`} />
        ) : (
          <Text variant="caption" tone={hasFailed ? 'danger' : 'secondary'} aria-live="polite">
            {hasFailed ? `Not uploaded. ${error.message}` : NOTES[status]}
          </Text>
        )}
      </Stack>
      {hasFailed && <IconButton icon="refresh" label={`Retry uploading ${label}`} onPress={retry} />}
      {!disabled && (
        <IconButton icon="trash-outline" tone="secondary" label={`Remove ${label}`} onPress={onRemove} />
      )}
    </Row>
  );
}
