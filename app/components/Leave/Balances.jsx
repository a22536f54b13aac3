import { useNavigation } from '@react-navigation/native';
import { hasFigures } from '../../../core/leave/rules/balance';
import { SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { dotted, formatDate } from '../../utils/format';
import { describeExpiring } from '../../utils/leaveText';
import { Card, Icon, Row, Text, Touchable } from '../common';
import BalanceSummary from './BalanceSummary';
import NoLeaveYet from './NoLeaveYet';

const ROW = {
  gap: SPACING.sm,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
  outlineOffset: -6,
};

const describeProgress = ({ unlimited, earning, earned, entitled, eligibleFrom, to }) =>
  dotted([
    !unlimited && earning === 'monthly' && `${earned} of ${entitled} earned so far`,
    eligibleFrom && `Can be taken from ${formatDate(eligibleFrom)}`,
    !unlimited && earning !== 'per_event' && to && !to.endsWith('12-31') && `Year to ${formatDate(to)}`,
  ]);

// A row for each balance, which opens its statement. An admin, looking at `employeeId`, also sees empty ones.
export default function Balances({ balances, employeeId }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const shown = balances.filter((balance) => employeeId || balance.unlimited || hasFigures(balance));
  if (shown.length === 0) {
    return (
      <Card>
        <NoLeaveYet compact hasTypes={balances.length > 0} />
      </Card>
    );
  }
  const openStatement = ({ leaveTypeId, year }) =>
    navigation.navigate('LeaveStatement', { leaveTypeId, year, employeeId });

  return (
    <Card divided>
      {shown.map((balance) => (
        <Touchable
          key={balance.leaveTypeId}
          shrink={false}
          onPress={() => openStatement(balance)}
          style={ROW}
          activeStyle={{ backgroundColor: colors.field }}
        >
          <BalanceSummary balance={balance} opens />
          {!!describeProgress(balance) && (
            <Text variant="caption" tone="secondary">
              {describeProgress(balance)}
            </Text>
          )}
          {balance.expiring > 0 && (
            <Row gap="xs">
              <Icon name="hourglass" size="xs" tone="warning" />
              <Text variant="caption" tone="warning">
                {describeExpiring(balance)}
              </Text>
            </Row>
          )}
        </Touchable>
      ))}
    </Card>
  );
}
