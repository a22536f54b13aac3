// A small picture of an `attachment` or a `fileId` that opens the viewer. `label` names it, such as "Receipt".
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HEIGHT, RADIUS } from '../../constants';
import useLoadedFile from '../../hooks/files/useLoadedFile';
import useTheme from '../../hooks/useTheme';
import { loadThumbnail, sourceKey } from '../../services/files/sources';
import { Icon, Skeleton, Touchable } from '../common';
import FileViewer from './FileViewer';

const FRAME = {
  borderWidth: 1,
  borderRadius: RADIUS.md,
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
};

function Face({ file, error, size }) {
  if (error)
    return <Icon name={error.status === 0 ? 'cloud-offline-outline' : 'document-outline'} tone="secondary" />;
  if (!file) return <Skeleton height={size} radius={0} />;
  if (!file.uri) return <Icon name="document-text-outline" size="lg" tone="accent" />;
  return (
    <Image
      source={file.uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

export default function FileThumbnail({ label = 'Attachment', size = HEIGHT.field, ...source }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { file, error, retry } = useLoadedFile(
    (options) => loadThumbnail(source, options),
    sourceKey(source),
  );

  const close = () => {
    setIsOpen(false);
    if (error) retry();
  };

  return (
    <>
      <Touchable
        aria-label={`Open ${label}`}
        onPress={() => setIsOpen(true)}
        style={[
          FRAME,
          { width: size, height: size, borderColor: colors.border, backgroundColor: colors.card },
        ]}
      >
        <Face file={file} error={error} size={size} />
      </Touchable>
      {isOpen && <FileViewer title={label} onClose={close} {...source} />}
    </>
  );
}
