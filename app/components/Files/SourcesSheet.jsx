import { ActivityIndicator } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { Card, ListRow, Sheet } from '../common';
import PickingError from './PickingError';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', title: 'Take a photo' },
  { source: 'library', icon: 'images-outline', title: 'Choose a photo' },
  {
    source: 'files',
    icon: 'document-outline',
    title: 'Choose a file',
    subtitle: 'A PDF or a picture, up to 20 MB',
  },
];

// `picker` is what useAttachmentPicker returns.
export default function SourcesSheet({ title, picker: { isChoosing, busySource, error, pickFrom, close } }) {
  const { colors } = useTheme();
  return (
    <Sheet visible={isChoosing} title={title} onClose={close}>
      <PickingError error={error} />
      <Card divided>
        {SOURCES.map(({ source, ...row }) => (
          <ListRow
            key={source}
            {...row}
            disabled={Boolean(busySource)}
            trailing={busySource === source && <ActivityIndicator aria-hidden color={colors.secondary} />}
            onPress={() => pickFrom(source)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
