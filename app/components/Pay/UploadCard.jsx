import { formatSize, plural } from '../../utils/format';
import { Banner, Button, Card, IconButton, ListRow, ProgressBar, Stack, Text } from '../common';

const FILES_LISTED = 5;

// `uploads` is what usePayUploads gives.
export default function UploadCard({ uploads, chooseTitle, hint }) {
  const { files, failures, progress, choose, remove, clear, cancel } = uploads;
  const unlisted = files.length - FILES_LISTED;

  return (
    <Stack gap="md">
      {files.length > 0 && (
        <Card divided>
          {files.slice(0, FILES_LISTED).map((file) => (
            <ListRow
              key={file.fileId}
              icon={file.mediaType.endsWith('zip') ? 'archive-outline' : 'document-outline'}
              title={file.name}
              subtitle={formatSize(file.size)}
              actions={<IconButton icon="close" label={`Remove ${file.name}`} onPress={() => remove(file)} />}
            />
          ))}
          {unlisted > 0 && (
            <ListRow
              icon="documents-outline"
              title={`and ${plural(unlisted, 'more file')}`}
              actions={<Button title="Remove all" variant="plain" size="small" onPress={clear} />}
            />
          )}
        </Card>
      )}
      {progress === null ? (
        <>
          <Button title={chooseTitle} variant="outline" icon="cloud-upload-outline" onPress={choose} />
          {files.length === 0 && (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          )}
        </>
      ) : (
        <Card>
          <Text variant="strong">{`Uploading, ${Math.round(progress * 100)}%`}</Text>
          <ProgressBar label="Upload" value={progress} />
          <Button title="Stop" variant="plain" size="small" onPress={cancel} />
        </Card>
      )}
      {failures.length > 0 && (
        <Banner
          tone="danger"
          title={`${plural(failures.length, 'file')} could not be uploaded`}
          message={failures.slice(0, FILES_LISTED).join('\n')}
        />
      )}
    </Stack>
  );
}
