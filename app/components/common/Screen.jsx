import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, WIDTH } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useOnline from '../../hooks/useOnline';
import useTheme from '../../hooks/useTheme';
import { ScrollingContext } from './contexts';
import OfflineBanner from './OfflineBanner';
import ScrollArea from './ScrollArea';
import Stack from './Stack';
import useRefreshControl from './useRefreshControl';

// The edges that no header or tab bar already keeps clear.
function useUncoveredInsets() {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const hasHeader = useContext(HeaderShownContext);
  const hasTabBar = Boolean(useContext(BottomTabBarHeightContext));
  return {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar && !isWide ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}

// The frame of every screen, which spaces its children out. `footer` stays in view and holds the main action.
// Give `scroll={false}` when a QueryList or MasterDetail fills it. `centered` suits a short signed-out form.
export default function Screen({
  scroll = true,
  width = 'wide',
  gap,
  centered = false,
  footer,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const isOnline = useOnline();
  const insets = useUncoveredInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);

  const spacing = gap ?? (scroll && width === 'wide' ? 'xxl' : 'lg');
  const gutter = isWide ? SPACING.xxl : SPACING.lg;
  const column = {
    width: '100%',
    maxWidth: WIDTH[width] + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
  const content = [column, { paddingTop: isWide ? SPACING.lg : SPACING.sm }];

  return (
    <View style={[{ flex: 1, backgroundColor: colors.page }, insets]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={{ flex: 1 }}>
        <View style={column}>{!isOnline && <OfflineBanner />}</View>
        <ScrollingContext value={scroll}>
          {scroll ? (
            <ScrollArea
              refreshControl={refreshControl}
              style={{ outlineOffset: -2 }}
              contentContainerStyle={{ flexGrow: 1, justifyContent: centered ? 'center' : 'flex-start' }}
            >
              <Stack gap={spacing} style={[content, { paddingBottom: SPACING.xxxl }]}>
                {children}
              </Stack>
            </ScrollArea>
          ) : (
            <Stack grow gap={spacing} style={content}>
              {children}
            </Stack>
          )}
        </ScrollingContext>
        {!!footer && (
          <View style={{ borderTopWidth: 1, borderColor: colors.border, paddingVertical: SPACING.md }}>
            <View style={column}>
              <Stack gap="sm" style={isWide && width === 'wide' && { width: 360, alignSelf: 'flex-end' }}>
                {footer}
              </Stack>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
