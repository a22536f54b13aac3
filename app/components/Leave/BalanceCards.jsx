import { useNavigation } from '@react-navigation/native';
import { hasFigures } from '../../../core/leave/rules/balance';
import { describeExpiring } from '../../utils/leaveText';
import { Card, Grid, Icon, Row, Text } from '../common';
import BalanceBar from './BalanceBar';
import BalanceFigure from './BalanceFigure';
import NoLeaveYet from './NoLeaveYet';

// A card for each balance, which opens its statement. An admin, looking at `employeeId`, also sees empty ones.
export default function BalanceCards({ balances, employeeId }) {
  const navigation = useNavigation();
  const shown = balances.filter((balance) => employeeId || balance.unlimited || hasFigures(balance));
  if (shown.length === 0) {
    return (
      <Card>
        <NoLeaveYet compact hasTypes={balances.length > 0} />
      </Card>
    );
  }
  return (
    <Grid minWidth={150}>
      {shown.map((balance) => {
        const { leaveTypeId, year } = balance;
        const open = () => navigation.navigate('LeaveStatement', { leaveTypeId, year, employeeId });
        return (
          <Card key={leaveTypeId} gap="sm" onPress={open} style={{ flexGrow: 1 }}>
            <Row gap="xs" justify="space-between">
              <Text variant="strong">{balance.name}</Text>
              <Icon name="chevron-forward" size="sm" tone="secondary" />
            </Row>
            <BalanceFigure balance={balance} />
            <BalanceBar balance={balance} />
            {balance.expiring > 0 && (
              <Row gap="xs" align="flex-start">
                <Icon name="hourglass" size="xs" tone="warning" style={{ marginTop: 1 }} />
                <Text variant="caption" tone="warning">
                  {describeExpiring(balance)}
                </Text>
              </Row>
            )}
          </Card>
        );
      })}
    </Grid>
  );
}
