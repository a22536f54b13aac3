import { describeDays } from '../../../core/leave/rules/days';
import OthersAway from '../Away/OthersAway';
import { Banner, Card, DetailRow, Section, Stack } from '../common';
import RequestFacts from './RequestFacts';

// What an approver weighs: the request, the balance before and after, and who else is away.
export default function ApprovalDetails({ item, isWaiting }) {
  const limited = item.balances.filter(({ after }) => isWaiting && after !== null);
  return (
    <Stack gap="xl">
      {isWaiting && item.warnings?.map((warning) => <Banner key={warning} tone="warning" title={warning} />)}
      <RequestFacts request={item} />
      {limited.map(({ name = item.leaveTypeName, year, yearName = year, before, after }) => (
        <Section
          key={name + year}
          title={`${name === item.leaveTypeName ? 'Balance' : name} for ${yearName ?? 'this event'}`}
        >
          <Card divided>
            <DetailRow label="Before" value={describeDays(before)} />
            <DetailRow label="After approval" strong value={describeDays(after)} />
          </Card>
        </Section>
      ))}
      <OthersAway request={item} />
    </Stack>
  );
}
