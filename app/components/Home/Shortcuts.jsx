import { useNavigation } from '@react-navigation/native';
import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { Card, Grid, IconTile, Text, Touchable } from '../common';

const SHORTCUTS = [
  { title: 'Take leave', icon: 'calendar-outline', screen: 'LeaveForm' },
  { title: 'Make a claim', icon: 'receipt-outline', screen: 'ClaimTemplatePicker' },
  { title: 'My hours', icon: 'time-outline', screen: 'Timesheet' },
  { title: 'My pay', icon: 'wallet-outline', screen: 'PayDocuments' },
];

const TILE = {
  flexGrow: 1,
  alignItems: 'center',
  gap: SPACING.sm,
  paddingVertical: SPACING.sm,
  borderRadius: RADIUS.md,
};

export default function Shortcuts() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card role="group" aria-label="Shortcuts" style={{ padding: SPACING.sm }}>
      <Grid minWidth={64} gap="none">
        {SHORTCUTS.map(({ title, icon, screen }) => (
          <Touchable
            key={screen}
            style={TILE}
            activeStyle={{ backgroundColor: colors.page }}
            onPress={() => navigation.navigate(screen)}
          >
            <IconTile icon={icon} size={48} />
            <Text variant="caption" align="center">
              {title}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}
