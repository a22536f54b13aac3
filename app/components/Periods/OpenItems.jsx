import { useNavigation } from '@react-navigation/native';
import { correctionOfTimes } from '../../utils/attendance';
import { dotted, formatDateRange, formatDay, formatNumber } from '../../utils/format';
import { Card, EmptyState, ListRow, Section, Text } from '../common';

const requestRow = ({ id, itemType, from, to, approverName }) => ({
  key: id,
  facts: [
    formatDateRange(from, to),
    itemType === 'leave_cancellation' && 'Cancellation',
    `With ${approverName ?? 'the admins'}`,
  ],
  destination: ['ApprovalDetail', { id }],
});

const shiftRow = ({ employeeId, inEventId, approverName, ...shift }) => ({
  key: employeeId + inEventId,
  facts: [`${formatDay(shift.inDate)}, in at ${shift.inTime}`, approverName && `Reports to ${approverName}`],
  destination: ['TimeCorrectionForm', { employeeId, inEventId, ...correctionOfTimes(shift) }],
});

const KINDS = [
  { name: 'hours', title: 'Undecided hours', icon: 'time-outline', toRow: requestRow },
  { name: 'leave', title: 'Undecided leave', icon: 'calendar-outline', toRow: requestRow },
  { name: 'clockOuts', title: 'Missing clock-outs', icon: 'log-out-outline', toRow: shiftRow },
];

function Kind({ kind: { title, icon, toRow }, count, items }) {
  const navigation = useNavigation();
  const isCut = count > items.length;
  return (
    <Section
      title={`${title} (${formatNumber(count)})`}
      description={isCut && `These are the earliest ${items.length}. The rest appear as they are settled.`}
    >
      <Card divided>
        {items.map((item) => {
          const { key, facts, destination } = toRow(item);
          return (
            <ListRow
              key={key}
              icon={icon}
              tone="warning"
              title={item.fullName}
              subtitle={dotted(facts)}
              onPress={item.canOpen ? () => navigation.navigate(...destination) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export default function OpenItems({ open }) {
  const kinds = KINDS.filter(({ name }) => open[name].count > 0);
  if (kinds.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing is open"
        message="All hours and leave for these dates are decided, and no clock-out is missing."
      />
    );
  }
  return (
    <>
      <Text tone="secondary">
        Settle these first to have them in this period. Those settled later go into the next one.
      </Text>
      {kinds.map((kind) => (
        <Kind key={kind.name} kind={kind} {...open[kind.name]} />
      ))}
    </>
  );
}
