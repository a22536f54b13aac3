import useHandover from '../../hooks/people/useHandover';
import { plural } from '../../utils/format';
import kinds from '../Approvals/kinds';
import { Button, Card, FormError, ListRow, Section } from '../common';
import EmployeePicker from './EmployeePicker';

export default function Handover({ employee, review: { reports, reportCount, waitingSteps, hasMoreSteps } }) {
  const form = useHandover(employee);
  const names = reports.map(({ fullName }) => fullName).join(', ');
  const unnamed = reportCount - reports.length;
  return (
    <Section title="Hand over" description="What is not handed over goes to the admins when they leave.">
      <Card divided>
        {reportCount > 0 && (
          <ListRow
            icon="people-outline"
            title={`They manage ${plural(reportCount, 'person', 'people')}`}
            subtitle={unnamed > 0 ? `${names} and ${unnamed} more` : names}
          />
        )}
        {waitingSteps.map(({ id, itemType, requesterName, summary }) => (
          <ListRow
            key={id}
            icon={kinds[itemType].icon}
            title={`${requesterName} is waiting for them`}
            subtitle={kinds[itemType].summarize(summary).title}
          />
        ))}
        {hasMoreSteps && <ListRow icon="ellipsis-horizontal" title="More requests are waiting" />}
      </Card>
      <Card gap="lg">
        <EmployeePicker
          label="Who takes over"
          hint="They become these people’s manager now, and get the requests that they may decide."
          exceptId={employee.id}
          {...form.field('successorId')}
        />
        <FormError error={form.error} />
        <Button title="Hand over" variant="outline" loading={form.submitting} onPress={() => form.submit()} />
      </Card>
    </Section>
  );
}
