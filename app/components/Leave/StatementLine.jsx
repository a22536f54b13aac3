import { useNavigation } from '@react-navigation/native';
import { dotted, formatDate, formatDateRange } from '../../utils/format';
import { signedDays } from '../../utils/leaveText';
import { describeStatus } from '../../utils/status';
import { ListRow, Text } from '../common';

const worded =
  (icon, tone) =>
  ({ text, note }) => ({ icon, tone, title: text, subtitle: note });

const LOOKS = {
  granted: worded('add', 'accent'),
  rounded: worded('calculator-outline', 'accent'),
  carried: worded('arrow-redo', 'accent'),
  credited: worded('time-outline', 'accent'),
  opening: worded('flag-outline', 'info'),
  expired: worded('hourglass', 'danger'),
  adjusted: ({ reason, byName, date }) => ({
    icon: 'swap-vertical',
    tone: 'info',
    title: 'Adjusted',
    subtitle: `${reason}\n${byName}, ${formatDate(date)}`,
  }),
  request({ status, date, endDate, note }) {
    const { icon, tone, label } = describeStatus(status);
    return { icon, tone, title: formatDateRange(date, endDate), subtitle: dotted([label, note]) };
  },
};

function destinationOf({ requestId, creditId }) {
  if (creditId) return ['CreditDetail', { id: creditId }];
  return requestId && ['LeaveDetail', { id: requestId }];
}

export default function StatementLine({ line }) {
  const navigation = useNavigation();
  const destination = destinationOf(line);
  return (
    <ListRow
      {...LOOKS[line.kind](line)}
      value={signedDays(line.days)}
      trailing={
        line.balance !== null && (
          <Text variant="caption" tone="secondary">
            {line.balance} left
          </Text>
        )
      }
      chevron={false}
      onPress={destination && (() => navigation.navigate(...destination))}
    />
  );
}
