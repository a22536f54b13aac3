import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useSession from '../../hooks/useSession';
import useTheme from '../../hooks/useTheme';
import { TABS, useDirectory } from '../../navigation/directory';
import navigationRef from '../../navigation/navigationRef';
import { visitTab } from '../../navigation/tabAwareRouter';
import { Avatar, Badge, Divider, Icon, Row, Stack, Text, Touchable, useTextScale } from '../common';
import Logo from '../Logo';
import useWaiting from './useWaiting';

const RAIL_WIDTH = 240;
const MOST_GROWTH = 1.25;

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1 },
  content: { flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHT.target,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
});

// The topmost screen that has a place on the rail, or else the tab under the stack.
function currentPlace(state, { tabs, rail }) {
  const route = state?.routes.findLast(
    ({ name }) => name === TABS || rail.some(({ screen }) => screen === name),
  );
  if (route?.name !== TABS) return route?.name;
  return route.state?.routes[route.state.index ?? 0].name ?? tabs[0]?.name;
}

const open = (name) => navigationRef.navigate(name, undefined, { pop: true });

function RailItem({ entry, active, onPress, ...aria }) {
  const { colors } = useTheme();
  const { count, label } = useWaiting(entry);
  const icon = entry.icon.replace(/-outline$/, '');
  return (
    <Touchable
      aria-label={label}
      {...aria}
      shrink={false}
      onPress={onPress}
      style={[styles.item, active && { backgroundColor: colors.accentTint }]}
      activeStyle={!active && { backgroundColor: colors.field }}
    >
      <Icon name={active ? icon : `${icon}-outline`} tone={active ? 'accent' : 'secondary'} />
      <Text variant="strong" tone={active ? 'accent' : undefined} style={{ flex: 1 }}>
        {entry.title}
      </Text>
      <Badge count={count} />
    </Touchable>
  );
}

export default function SideRail({ state }) {
  const width = RAIL_WIDTH * Math.min(useTextScale(), MOST_GROWTH);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { employee, company } = useSession();
  const directory = useDirectory();
  const { tabs, rail } = directory;
  const place = currentPlace(state, directory);

  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { width },
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          marginLeft: insets.left,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={{ minHeight: HEIGHT.target, paddingHorizontal: SPACING.xs }}>
          <Logo size={36} />
          <Text variant="strong" numberOfLines={2}>
            {company.name}
          </Text>
        </Row>
        {tabs.length > 0 && (
          <Stack role="tablist" aria-label="Main" aria-orientation="vertical" gap="xxs">
            {tabs.map((tab) => (
              <RailItem
                key={tab.name}
                role="tab"
                entry={tab}
                onPress={() => navigationRef.dispatch(visitTab(tab.name))}
                active={place === tab.name}
                aria-selected={place === tab.name}
              />
            ))}
          </Stack>
        )}
        {tabs.length > 0 && rail.length > 0 && <Divider />}
        <Stack grow gap="xxs" style={{ flexBasis: 'auto' }}>
          {rail.map((row) => (
            <RailItem
              key={row.screen}
              entry={row}
              onPress={() => open(row.screen)}
              active={place === row.screen}
              aria-current={place === row.screen ? 'page' : undefined}
            />
          ))}
        </Stack>
        <Touchable
          shrink={false}
          onPress={() => open('Account')}
          style={[styles.item, { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm }]}
          activeStyle={{ backgroundColor: colors.field }}
        >
          <Avatar name={employee.fullName} size={36} />
          <Stack grow gap="none">
            <Text variant="label" numberOfLines={1}>
              {employee.fullName}
            </Text>
            <Text variant="caption" tone="secondary">
              Account and sign-out
            </Text>
          </Stack>
        </Touchable>
      </ScrollView>
    </View>
  );
}
