import { useNavigation } from '@react-navigation/native';
import { hasYear } from '../../../core/leave/rules/days';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { Avatar, ListRow, Row, Stack, Text, Touchable } from '../common';

const CELL = {
  flexGrow: 1,
  flexBasis: 120,
  minHeight: HEIGHT.target,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
  borderRadius: RADIUS.md,
};

const SOURCES = { default: ' by default', continuing: ', own rate' };

function describeFigure({ grantSource, entitled, carried }) {
  if (grantSource === 'none' && !entitled && !carried) return 'Not set';
  return carried ? `${entitled} + ${carried} carried` : `${entitled}${SOURCES[grantSource] ?? ''}`;
}

// A person, who opens their leave, and a cell for each type, which opens its entitlement.
export default function EntitlementRow({ person, onEdit }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  return (
    <Stack gap="none" style={isWide && { flexDirection: 'row', alignItems: 'center' }}>
      <Stack style={isWide && { width: 280 }}>
        <ListRow
          leading={<Avatar name={person.fullName} />}
          title={person.fullName}
          subtitle={person.employeeNumber}
          onPress={() => navigation.navigate('EmployeeLeave', { employeeId: person.id })}
        />
      </Stack>
      <Row
        wrap
        grow={isWide}
        gap="sm"
        align="stretch"
        style={{ padding: SPACING.md, paddingHorizontal: SPACING.lg, ...(!isWide && { paddingTop: 0 }) }}
      >
        {person.balances.filter(hasYear).map((balance) => (
          <Touchable
            key={balance.leaveTypeId}
            onPress={() => onEdit({ person, balance })}
            style={[CELL, { backgroundColor: colors.field }]}
            activeStyle={{ backgroundColor: colors.accentTint }}
          >
            <Text variant="caption" tone="secondary">
              {balance.name}
              {balance.yearName === String(balance.year) ? '' : ` ${balance.yearName}`} · {balance.available}{' '}
              left
            </Text>
            <Text variant="strong">{describeFigure(balance)}</Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}
