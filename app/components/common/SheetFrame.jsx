import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, WIDTH } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { FlushRowsContext, ScrollingContext } from './contexts';
import IconButton from './IconButton';
import Layer from './Layer';
import { MOTION, MotionView, useReducedMotion } from './motion';
import Row from './Row';
import ScrollArea from './ScrollArea';
import Stack from './Stack';
import Text from './Text';
import useDragDown from './useDragDown';

const styles = StyleSheet.create({
  panel: { width: '100%', maxHeight: '88%', borderRadius: RADIUS.sheet, borderWidth: 1 },
  docked: {
    maxWidth: WIDTH.form,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  dialog: { maxWidth: WIDTH.dialog, padding: SPACING.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill, marginTop: SPACING.sm },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.md, paddingVertical: SPACING.xs },
  body: { padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

// What Sheet and the confirmation share. `above` is drawn inside the modal, for a modal on top of this one.
export default function SheetFrame({ title, onClose, scroll = true, footer, above, coversParent, children }) {
  const { colors, shadows, tone } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const drag = useDragDown(onClose);

  return (
    <Layer transparent coversParent={coversParent} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Stack grow gap="none" align="center" justify={isWide ? 'center' : 'flex-end'}>
          <MotionView
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isWide ? styles.dialog : [styles.docked, { paddingBottom: insets.bottom, top: drag.distance }],
              { backgroundColor: colors.card, borderColor: colors.border, zIndex: 1 },
              !scroll && { height: 640 },
              shadows.floating,
              !isStill && MOTION.rise,
            ]}
          >
            <View {...(!isWide && drag.handlers)}>
              {!isWide && <View style={[styles.handle, { backgroundColor: tone('neutral').border }]} />}
              <Row style={styles.header}>
                <Text variant="heading" level={2} style={{ flex: 1 }}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="tinted" onPress={onClose} />
              </Row>
            </View>
            <FlushRowsContext value={false}>
              <ScrollingContext value={scroll}>
                {scroll ? (
                  <ScrollArea style={{ flexGrow: 0 }}>
                    <Stack style={styles.body}>{children}</Stack>
                  </ScrollArea>
                ) : (
                  <Stack grow style={styles.body}>
                    {children}
                  </Stack>
                )}
              </ScrollingContext>
            </FlushRowsContext>
            {!!footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </MotionView>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </Stack>
      </KeyboardAvoidingView>
      {above}
    </Layer>
  );
}
