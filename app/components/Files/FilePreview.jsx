// A file shown in place, such as a receipt beside its item. Takes DocumentViewer's sources.
import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { IconButton } from '../common';
import DocumentViewer from './DocumentViewer';
import FileViewer from './FileViewer';

const FRAME = { borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' };

export default function FilePreview({ label = 'Attachment', height = 420, style, ...source }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={[FRAME, { height, borderColor: colors.border }, style]}>
      <DocumentViewer
        {...source}
        actions={<IconButton icon="expand-outline" label={`Open ${label}`} onPress={() => setIsOpen(true)} />}
      />
      {isOpen && <FileViewer title={label} onClose={() => setIsOpen(false)} {...source} />}
    </View>
  );
}
