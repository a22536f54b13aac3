import { useNavigation } from '@react-navigation/native';
import { describeDays } from '../../../core/leave/rules/days';
import { formatDate, formatDateRange } from '../../utils/format';
import { signedDays } from '../../utils/leaveText';
import { describeStatus } from '../../utils/status';
import { ListRow, Text } from '../common';

function describeGrant({ grantSource, granted, defaultDays, year }) {
  if (grantSource === 'none') return `Nothing has been granted for ${year}`;
  if (grantSource === 'own') return `Entitlement for ${year}`;
  return granted === defaultDays
    ? 'The yearly default'
    : `${describeDays(defaultDays)} a year, pro-rated by join date`;
}

const LOOKS = {
  granted: (_, statement) => ({
    icon: 'add',
    tone: 'accent',
    title: 'Granted',
    subtitle: describeGrant(statement),
  }),
  carried: (_, { year, expiresOn }) => ({
    icon: 'arrow-redo',
    tone: 'accent',
    title: `Carried from ${year - 1}`,
    subtitle: expiresOn ? `Spent first, and good until ${formatDate(expiresOn)}` : 'These do not expire',
  }),
  adjusted: ({ reason, byName, date }) => ({
    icon: 'swap-vertical',
    tone: 'info',
    title: 'Adjusted',
    subtitle: `${reason}\n${byName}, ${formatDate(date)}`,
  }),
  request({ status, date, endDate }) {
    const { icon, tone, label } = describeStatus(status);
    return { icon, tone, title: formatDateRange(date, endDate), subtitle: label };
  },
  expired: ({ date }) => ({
    icon: 'hourglass',
    tone: 'danger',
    title: 'Expired',
    subtitle: `Carried days not used by ${formatDate(date)}`,
  }),
};

export default function StatementLine({ line, statement }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...LOOKS[line.kind](line, statement)}
      value={signedDays(line.days)}
      trailing={
        line.balance !== null && (
          <Text variant="caption" tone="secondary">
            {line.balance} left
          </Text>
        )
      }
      chevron={false}
      onPress={line.requestId && (() => navigation.navigate('LeaveDetail', { id: line.requestId }))}
    />
  );
}
