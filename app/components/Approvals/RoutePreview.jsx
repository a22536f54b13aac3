import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { MEASURES } from '../../../core/approvals/rules/flows';
import useSession from '../../hooks/useSession';
import { useRoutePreviewQuery } from '../../services/api/approvals';
import { APPROVER_RULES } from '../../utils/approvals';
import { Card, QueryView, Section, Stack, Text } from '../common';
import EmployeePicker from '../People/EmployeePicker';
import ChainLink from './ChainLink';
import FigureField from './FigureField';
import RouteNote from './RouteNote';

function Route({ route }) {
  return (
    <Stack role="list" aria-label="Route" gap="none">
      {route.map(({ stepIndex, approverRule, applies, approvers, passes, notes }) => (
        <ChainLink
          key={stepIndex}
          number={stepIndex + 1}
          tone={passes || !applies ? 'neutral' : 'accent'}
          isLast={stepIndex === route.length - 1}
        >
          <Text variant="strong" tone={passes || !applies ? 'secondary' : undefined}>
            {applies ? approvers.map(({ fullName }) => fullName).join(' or ') : 'Not needed'}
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
export default function RoutePreview({ flow, measure }) {
  const [employeeId, setEmployeeId] = useState('');
  const [figure, setFigure] = useState('');
  const { currency } = useSession().company;
  const problem = figure ? MEASURES[measure].findProblem(figure, currency) : undefined;
  const isReady = Boolean(flow && employeeId && !problem);
  const query = useRoutePreviewQuery(
    isReady ? { ...flow, employeeId, figure: figure || undefined } : skipToken,
  );
  return (
    <Section title="Try it for…" description="See who would decide one person’s request today.">
      <Card gap="lg">
        <EmployeePicker label="Employee" value={employeeId} onChange={setEmployeeId} />
        {!!measure && (
          <FigureField
            measure={measure}
            label={measure === 'money' ? 'Total of the claim' : 'Days of leave'}
            hint="Left empty, every step is shown."
            value={figure}
            error={problem}
            onChange={setFigure}
          />
        )}
        {!!employeeId && !flow && <Text tone="secondary">Complete each step to see the route.</Text>}
        {isReady && (
          <QueryView query={query} keepPrevious>
            {({ route }) => <Route route={route} />}
          </QueryView>
        )}
      </Card>
    </Section>
  );
}
