import { SPACING } from '../../constants';
import { APPROVER_RULES } from '../../utils/approvals';
import { Banner, Card, IconButton, MoveButtons, Row, SelectField, Text } from '../common';
import EmployeePicker from '../People/EmployeePicker';
import ChainLink from './ChainLink';
import FigureField from './FigureField';

const RULE_OPTIONS = Object.entries(APPROVER_RULES).map(([value, { label }]) => ({ value, label }));

const HINTS = {
  direct_manager: 'The approver on the employee’s record.',
  managers_manager: 'The approver on their manager’s record.',
  department_head: 'The head of the employee’s department.',
  admin: 'Every admin sees it, and one of them decides.',
};

const TITLE_BAR = { marginTop: -SPACING.sm, marginBottom: -SPACING.md, marginEnd: -SPACING.sm };

// One step in the flow editor. `editor` is from useFlowEditor.
export default function FlowStep({ editor, index }) {
  const { form, steps, measure, namedPeople, move, remove } = editor;
  const { approverRule, approverId, above } = steps[index];
  const number = index + 1;
  const isNamed = approverRule === 'person';
  const unavailable = isNamed && namedPeople.find(({ id, canApprove }) => id === approverId && !canApprove);

  return (
    <ChainLink number={number} tone="accent">
      <Card role="group" aria-label={`Step ${number}`} style={{ marginTop: -SPACING.md }}>
        <Row gap="none" style={TITLE_BAR}>
          <Text variant="heading" style={{ flex: 1 }}>
            Step {number}
          </Text>
          <MoveButtons name={`step ${number}`} index={index} count={steps.length} onMove={move} />
          <IconButton
            icon="trash-outline"
            label={`Remove step ${number}`}
            disabled={steps.length === 1}
            onPress={() => remove(index)}
          />
        </Row>
        <SelectField
          label="Decided by"
          required
          options={RULE_OPTIONS}
          hint={HINTS[approverRule]}
          {...form.field(`steps.${index}.approverRule`)}
        />
        {isNamed && (
          <EmployeePicker
            label="Person"
            required
            hint="Approvers and admins can be named."
            known={namedPeople}
            approversOnly
            {...form.field(`steps.${index}.approverId`)}
          />
        )}
        {!!measure && (steps.length > 1 || !!above) && (
          <FigureField
            measure={measure}
            label="Only above"
            hint="Left empty, the step applies to every request."
            {...form.field(`steps.${index}.above`)}
          />
        )}
        {!!unavailable && (
          <Banner
            tone="warning"
            message={`${unavailable.fullName} can no longer approve, so this step goes to the admins.`}
          />
        )}
      </Card>
    </ChainLink>
  );
}
