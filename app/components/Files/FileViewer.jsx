// A DocumentViewer over the whole screen. Render it while it should be open.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { IconButton, Row, Text } from '../common';
import { FlushRowsContext } from '../common/contexts';
import Layer from '../common/Layer';
import DocumentViewer from './DocumentViewer';
import useCloseOnBack from './useCloseOnBack';

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});

export default function FileViewer({ title, onClose, ...source }) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useCloseOnBack(onClose);

  return (
    <Layer aria-label={title} onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          { flex: 1, backgroundColor: colors.card },
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Row style={[styles.header, { borderColor: colors.border }]}>
          <Text variant="heading" level={2} numberOfLines={1} style={{ flex: 1 }}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" variant="tinted" onPress={onClose} />
        </Row>
        <FlushRowsContext value={false}>
          <DocumentViewer {...source} />
        </FlushRowsContext>
      </View>
    </Layer>
  );
}
