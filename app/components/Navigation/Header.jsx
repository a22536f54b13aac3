import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEIGHT, SPACING, WIDTH } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { useDirectory } from '../../navigation/directory';
import { IconButton, Row, Text } from '../common';

const END = { flexGrow: 1, flexBasis: 0, minWidth: HEIGHT.target };

export default function Header({ navigation, route, options, back }) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const { signedIn, start, rail } = useDirectory();

  const isOnRail = isWide && rail.some(({ screen }) => screen === route.name);
  // Someone with documents only has no Me tab to reach their account by.
  const needsAccountButton = signedIn && !isWide && route.name === start && start !== 'Account';
  const actions = [
    ...(options.actions ?? []),
    needsAccountButton && {
      icon: 'person-outline',
      label: 'Account',
      onPress: () => navigation.navigate('Account'),
    },
  ].filter(Boolean);
  const gutter = (isWide ? SPACING.xxl : SPACING.lg) - SPACING.xs;

  return (
    <View
      style={{
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Row
        gap="sm"
        style={{
          minHeight: isWide ? 68 : 56,
          width: '100%',
          maxWidth: WIDTH.wide + 2 * SPACING.xxl,
          alignSelf: 'center',
          paddingHorizontal: gutter,
        }}
      >
        <Row style={END}>
          {!!back && !isOnRail && (
            <IconButton icon="chevron-back" label="Back" variant="outline" onPress={navigation.goBack} />
          )}
        </Row>
        <Text variant="heading" level={1} align="center" numberOfLines={2}>
          {options.title}
        </Text>
        <Row
          gap="none"
          justify="flex-end"
          style={[END, { minWidth: Math.max(actions.length, 1) * HEIGHT.target }]}
        >
          {actions.map((action) => (
            <IconButton key={action.label} variant="outline" {...action} />
          ))}
        </Row>
      </Row>
    </View>
  );
}
