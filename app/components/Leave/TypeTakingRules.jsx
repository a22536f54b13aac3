import { takesDays } from '../../../core/leave/rules/days';
import useGroupOptions from '../../hooks/leave/useGroupOptions';
import { typeOptions } from '../../utils/leaveText';
import { Card, MultiChoiceField, NumberField, Section, SelectField, SwitchField } from '../common';
import EmployeePicker from '../People/EmployeePicker';

export default function TypeTakingRules({ form, type, types }) {
  const { alsoCountsAgainstId, regionIds, departmentIds } = form.values;
  const { regions, departments } = useGroupOptions([...regionIds, ...departmentIds]);
  const others = typeOptions(
    types.filter((other) => other.id !== type?.id && (takesDays(other) || other.id === alsoCountsAgainstId)),
  );
  return (
    <>
      <Section title="Taking it">
        <Card>
          <NumberField
            label="Waiting time"
            integer
            suffix="months"
            hint="No date in a person’s first months can be taken."
            {...form.field('waitMonths')}
          />
          <SwitchField
            label="Every date counts"
            hint="Days off and holidays too, as for maternity leave."
            {...form.field('countsCalendarDays')}
          />
          <SwitchField
            label="Can replace approved leave"
            hint="Someone who is sick on holiday gets those days back."
            {...form.field('displacesLeave')}
          />
          {others.length > 0 && (
            <SelectField
              label="Also counts against"
              placeholder="No other type"
              hint="The days come off both balances, and both must suffice."
              options={others}
              {...form.field('alsoCountsAgainstId')}
            />
          )}
        </Card>
      </Section>
      <Section
        title="Who it is for"
        description="Anyone in any of these. With nothing chosen, it is for everyone."
      >
        <Card>
          {regions.length > 0 && (
            <MultiChoiceField label="Regions" options={regions} {...form.field('regionIds')} />
          )}
          {departments.length > 0 && (
            <MultiChoiceField label="Departments" options={departments} {...form.field('departmentIds')} />
          )}
          <EmployeePicker
            label="People"
            multiple
            known={type?.offeredPeople}
            {...form.field('employeeIds')}
          />
        </Card>
      </Section>
    </>
  );
}
