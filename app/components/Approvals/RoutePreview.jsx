import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useRoutePreviewQuery } from '../../services/api/approvals';
import { APPROVER_RULES } from '../../utils/approvals';
import { Card, QueryView, Section, Stack, Text } from '../common';
import EmployeePicker from '../People/EmployeePicker';
import ChainLink from './ChainLink';
import RouteNote from './RouteNote';

function Route({ route }) {
  return (
    <Stack role="list" aria-label="Route" gap="none">
      {route.map(({ stepIndex, approverRule, approvers, passes, notes }) => (
        <ChainLink
          key={stepIndex}
          number={stepIndex + 1}
          tone={passes ? 'neutral' : 'accent'}
          isLast={stepIndex === route.length - 1}
        >
          <Text variant="strong" tone={passes ? 'secondary' : undefined}>
            {approvers.map(({ fullName }) => fullName).join(' or ')}
          </Text>
          <Text variant="label" tone="secondary">
            {APPROVER_RULES[approverRule].label}
          </Text>
          {notes.map((note) => (
            <RouteNote key={note}>{note}</RouteNote>
          ))}
        </ChainLink>
      ))}
    </Stack>
  );
}

// The real route that `flow`, saved or not, gives one employee. `flow` is null while a step is incomplete.
export default function RoutePreview({ flow }) {
  const [employeeId, setEmployeeId] = useState('');
  const query = useRoutePreviewQuery(flow && employeeId ? { ...flow, employeeId } : skipToken);
  return (
    <Section title="Try it for…" description="See who would decide one person’s request today.">
      <Card gap="lg">
        <EmployeePicker label="Employee" value={employeeId} onChange={setEmployeeId} />
        {!!employeeId && !flow && (
          <Text tone="secondary">Choose a person for each named step to see the route.</Text>
        )}
        {!!employeeId && !!flow && (
          <QueryView query={query} keepPrevious>
            {({ route }) => <Route route={route} />}
          </QueryView>
        )}
      </Card>
    </Section>
  );
}
