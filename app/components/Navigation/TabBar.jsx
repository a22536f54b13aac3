import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { useDirectory } from '../../navigation/directory';
import { Badge, Icon, Text, Touchable } from '../common';
import useWaiting from './useWaiting';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 'auto',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderRadius: RADIUS.card,
    outlineOffset: -3,
  },
  pill: { width: 52, height: 30, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: SPACING.xs, start: '50%', marginStart: SPACING.xs },
});

const TabButton = memo(({ tab, active, navigation }) => {
  const { colors } = useTheme();
  const { count, label } = useWaiting(tab);
  const tone = active ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={() => navigation.navigate(tab.name)}
      style={styles.tab}
    >
      <View style={[styles.pill, active && { backgroundColor: colors.accentTint }]}>
        <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={22} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab.title}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
});

export default function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { tabs } = useDirectory();
  if (isWide) return null;

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          active={state.routes[state.index].name === tab.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
