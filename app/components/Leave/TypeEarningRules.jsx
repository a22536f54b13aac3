import { hasYear } from '../../../core/leave/rules/days';
import { scalesByDefault } from '../../../core/leave/rules/policy';
import useCompanyTime from '../../hooks/useCompanyTime';
import { scalesLater } from '../../utils/leaveTypeForm';
import newId from '../../utils/newId';
import {
  Button,
  Card,
  ChoiceField,
  IconButton,
  NumberField,
  Row,
  Section,
  SelectField,
  Stack,
  SwitchField,
} from '../common';
import YearStartField from '../common/YearStartField';

const EARNINGS = [
  { value: 'upfront', label: 'All at once', description: 'Joiners and leavers get their share of the year.' },
  {
    value: 'monthly',
    label: 'Month by month',
    description: 'A twelfth for each completed month. None is taken early.',
  },
  {
    value: 'fixed',
    label: 'In full, whenever they join',
    description: 'Never pro-rated, as for sick leave.',
  },
  {
    value: 'per_event',
    label: 'For each event',
    description: 'There is no year, as for a birth or a bereavement.',
  },
];

const ROUNDINGS = [
  { value: 'half', label: 'The nearest half day' },
  { value: 'whole', label: 'The nearest whole day' },
  { value: 'none', label: 'Two decimals' },
];

// Level with the fields beside it, below their labels.
const BESIDE_FIELDS = { marginTop: 30 };

function ServiceSteps({ form }) {
  const steps = form.values.serviceSteps;
  const setSteps = (serviceSteps) => form.setValues({ serviceSteps });
  return (
    <>
      {steps.map((step, index) => (
        <Row key={step.key} role="group" aria-label={`Step ${index + 1}`} gap="sm" align="flex-start">
          <Stack style={{ flex: 1 }}>
            <NumberField
              label="After months"
              required
              integer
              {...form.field(`serviceSteps.${index}.afterMonths`)}
            />
          </Stack>
          <Stack style={{ flex: 1 }}>
            <NumberField label="Days in all" required {...form.field(`serviceSteps.${index}.days`)} />
          </Stack>
          <IconButton
            icon="trash-outline"
            label={`Remove step ${index + 1}`}
            style={BESIDE_FIELDS}
            onPress={() => setSteps(steps.filter((other) => other !== step))}
          />
        </Row>
      ))}
      <Button
        title="Add a step for longer service"
        icon="add"
        variant="outline"
        onPress={() => setSteps([...steps, { key: newId(), afterMonths: '', days: '' }])}
      />
    </>
  );
}

export default function TypeEarningRules({ form, type }) {
  const { today } = useCompanyTime();
  const { values } = form;
  const chooseEarning = (earning) =>
    form.setValues({
      earning,
      ...(scalesByDefault(earning) !== scalesByDefault(values.earning) && {
        scaleByWorkdays: scalesByDefault(earning),
      }),
    });
  return (
    <Section title="Earning">
      <Card>
        <ChoiceField
          label="Days are given"
          required
          options={EARNINGS}
          {...form.field('earning')}
          onChange={chooseEarning}
        />
        {hasYear(values) && <YearStartField {...form.field('yearStartsOn')} />}
        <SwitchField
          label="Part-timers get their share"
          hint="Three days of a five-day week earn three fifths."
          {...form.field('scaleByWorkdays')}
        />
        {values.scaleByWorkdays && scalesLater(type, today) && (
          <SwitchField
            label="This year too"
            hint="Otherwise their share starts next year."
            {...form.field('scalesThisYear')}
          />
        )}
        <SelectField label="Round to" required options={ROUNDINGS} {...form.field('rounding')} />
        <ServiceSteps form={form} />
        {hasYear(values) && (
          <NumberField
            label="Days in lieu last for"
            integer
            suffix="months"
            hint="With a figure here, people can ask for days in lieu of a date worked."
            {...form.field('creditLastsMonths')}
          />
        )}
      </Card>
    </Section>
  );
}
