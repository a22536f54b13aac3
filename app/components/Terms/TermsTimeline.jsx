import { useState } from 'react';
import { addDays } from '../../../core/common/dates';
import { byText } from '../../../core/common/lists';
import { termOn } from '../../../core/company/rules/terms';
import { isWorking, spellsOf } from '../../../core/people/rules';
import useGroups from '../../hooks/terms/useGroups';
import useAction from '../../hooks/useAction';
import { useChangeTermsMutation, useDryRunMutation } from '../../services/api/terms';
import { confirm } from '../../utils/confirm';
import { dotted, formatDate } from '../../utils/format';
import { describeRecounts, describeWeek } from '../../utils/terms';
import { Button, Card, IconButton, ListRow, Section } from '../common';
import TermsSheet from './TermsSheet';

const EVENTS_SHOWN = 5;

const describeChange = (fields, nameOf) =>
  dotted([
    'regionId' in fields && (nameOf(fields.regionId) ?? 'No region'),
    'departmentId' in fields && (nameOf(fields.departmentId) ?? 'No department'),
    'scheduleId' in fields && describeWeek(fields, nameOf),
  ]);

/** Spells and changes of terms, latest first. */
function eventsOf(employee, nameOf) {
  const spells = spellsOf(employee).flatMap(({ joinDate, endDate }, index) => [
    { date: joinDate, icon: 'enter-outline', title: index === 0 ? 'Joined' : 'Rehired' },
    { date: endDate, icon: 'exit-outline', title: 'Last day' },
  ]);
  const changes = employee.terms.map(({ from, ...fields }) => ({
    date: from ?? '',
    icon: 'swap-horizontal-outline',
    title: describeChange(fields, nameOf),
    fields: Object.keys(fields),
  }));
  return [...spells.filter(({ date }) => date), ...changes].sort(byText('date')).reverse();
}

function describeWhen({ date, fields }, today) {
  if (!date) return 'From the start';
  return dotted([fields ? `From ${formatDate(date)}` : formatDate(date), date > today && 'Still to come']);
}

/** A change is taken back by setting, from its date, what held the day before. */
function useRemoval({ id, terms }) {
  const [dryRun] = useDryRunMutation();
  const [change] = useChangeTermsMutation();
  return useAction({
    async send({ date, fields }) {
      const earlier = fields.map((field) => [field, termOn(terms, field, addDays(date, -1))]);
      const body = { employeeIds: [id], effectiveFrom: date, ...Object.fromEntries(earlier) };
      const { recounts } = await dryRun({ method: 'POST', url: '/employees/terms', body }).unwrap();
      const agreed = await confirm({
        title: `Remove the change of ${formatDate(date)}?`,
        message: ['What held before it carries on.', ...describeRecounts(recounts)].join('\n\n'),
        confirmLabel: 'Remove',
        tone: 'danger',
      });
      return agreed && change({ ...body, recount: recounts.length > 0 }).unwrap();
    },
    done: (answer) => answer && { title: 'Change removed' },
    failure: 'The change was not removed',
  });
}

export default function TermsTimeline({ employee }) {
  const { nameOf } = useGroups();
  const removal = useRemoval(employee);
  const [isChanging, setChanging] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const events = eventsOf(employee, nameOf);
  const shown = showsAll ? events : events.slice(0, EVENTS_SHOWN);

  return (
    <Section
      title="Timeline"
      description={events.length === 0 && 'A change of working days appears here, with its date.'}
      action={isWorking(employee) && { title: 'Change terms', onPress: () => setChanging(true) }}
    >
      {events.length > 0 && (
        <Card divided>
          {shown.map((event) => (
            <ListRow
              key={event.date + event.icon}
              icon={event.icon}
              tone={event.date > employee.termsDate ? 'info' : undefined}
              title={event.title}
              subtitle={describeWhen(event, employee.termsDate)}
              actions={
                !!event.fields &&
                !!event.date && (
                  <IconButton
                    icon="trash-outline"
                    label={`Remove the change of ${formatDate(event.date)}`}
                    onPress={() => removal.run(event)}
                  />
                )
              }
            />
          ))}
          {shown.length < events.length && (
            <Button title="Show earlier" variant="plain" onPress={() => setShowsAll(true)} />
          )}
        </Card>
      )}
      {isChanging && (
        <TermsSheet employeeIds={[employee.id]} employee={employee} onClose={() => setChanging(false)} />
      )}
    </Section>
  );
}
