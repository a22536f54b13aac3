import { useState } from 'react';
import { isDate } from '../../../core/common/dates';
import { findProblems } from '../../../core/common/validation';
import { balanceOf } from '../../../core/leave/rules/balance';
import { describeDays } from '../../../core/leave/rules/days';
import { exampleLedger } from '../../../core/leave/rules/example';
import { inServiceOrder, newType } from '../../../core/leave/rules/policy';
import { newTypeSchema } from '../../../core/leave/schemas';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { formatDate } from '../../utils/format';
import { toBody } from '../../utils/leaveTypeForm';
import { Card, DateField, Grid, Section, SelectField, Text } from '../common';

function describeOutcome(fields, person) {
  const type = newType(
    { ...fields, id: 'example', serviceSteps: inServiceOrder(fields.serviceSteps) },
    person.joinDate,
  );
  const ledger = exampleLedger(type, person);
  const [first, next] = [0, 1].map((yearOffset) =>
    balanceOf(ledger, type, { asOf: person.joinDate, yearOffset }),
  );
  const byItsEnd = ({ to }) => describeDays(balanceOf(ledger, type, { asOf: to }).entitled);
  const gets =
    type.earning === 'per_event'
      ? `${describeDays(first.entitled)} for each event`
      : `${byItsEnd(first)} up to ${formatDate(first.to)}, and ${byItsEnd(next)} in the year after`;
  return [
    `Someone who joins on ${formatDate(person.joinDate)} and works ${describeDays(person.workdays.length)} a week gets ${gets}.`,
    type.earning === 'monthly' && 'The days are earned month by month.',
    first.eligibleFrom && `None can be taken before ${formatDate(first.eligibleFrom)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

// What the policy in the editor gives an imagined joiner, by the rules that the server uses.
export default function TypeExample({ values }) {
  const { workdays: companyWorkdays } = useSession().company;
  const [joinDate, setJoinDate] = useState(useCompanyTime().today);
  const [daysAWeek, setDaysAWeek] = useState(String(companyWorkdays.length));
  const [isTrying, setTrying] = useState(false);
  const fields = { ...toBody(values), name: 'Example' };
  if (values.unlimited || (fields.defaultDays === null && fields.serviceSteps.length === 0)) return null;

  const person = { joinDate, workdays: companyWorkdays.slice(0, Number(daysAWeek)), companyWorkdays };
  const weeks = companyWorkdays.map((_, index) => ({
    value: String(index + 1),
    label: `${describeDays(index + 1)} a week`,
  }));
  return (
    <Section
      title="Example"
      action={isTrying ? undefined : { title: 'Try someone else', onPress: () => setTrying(true) }}
    >
      <Card>
        {isTrying && (
          <Grid minWidth={160}>
            <DateField label="Joins on" required value={joinDate} onChange={setJoinDate} />
            <SelectField label="Works" required options={weeks} value={daysAWeek} onChange={setDaysAWeek} />
          </Grid>
        )}
        <Text aria-live="polite">
          {isDate(joinDate) && !findProblems(newTypeSchema, fields)
            ? describeOutcome(fields, person)
            : 'Complete the fields to see what someone gets.'}
        </Text>
      </Card>
    </Section>
  );
}
