import { describeDate } from '../common/dates.js';
import { describeChanges } from '../runtime/context.js';

const RULE_NAMES = {
  direct_manager: 'Direct manager',
  managers_manager: "Manager's manager",
  department_head: 'Department head',
  admin: 'Any admin',
};

const aRequest = (itemType) => `a ${itemType.replaceAll('_', ' ')} request`;

const holder = (name) => name ?? 'the admins';

const stepInWords = ({ approverName, approverRule, above }) =>
  `${approverName ?? RULE_NAMES[approverRule]}${above ? ` (above ${above})` : ''}`;

function flowChanges({ scope, from, to }) {
  const inWords = (steps) => ({
    [`${scope}Flow`]: steps.map(stepInWords).join(' → '),
  });
  return describeChanges(inWords(from), inWords(to));
}

export const auditActions = {
  deputy_named: 'Named a deputy',
  deputy_removed: 'Removed a deputy',
  flow_changed: (details) => ({
    text: details.name ? `Changed the approval flow of ${details.name}` : 'Changed an approval flow',
    changes: flowChanges(details),
  }),
  flow_removed: (details) => ({
    text: details.name ? `Removed the approval flow of ${details.name}` : "Removed a section's approval flow",
    changes: flowChanges(details),
  }),
  step_decided: ({ itemType, decision, remark, forName }) => ({
    text: `${decision === 'approved' ? 'Approved' : 'Rejected'} ${aRequest(itemType)}`,
    remark,
    onBehalfOf: forName,
  }),
  step_passed: ({ itemType, stepIndex, name }) =>
    `Passed step ${stepIndex + 1} of ${aRequest(itemType)}, since ${name ? `${name} approved an earlier one` : 'nobody else could decide it'}`,
  last_step_passed: ({ itemType }) => `Passed the last step of ${aRequest(itemType)}`,
  step_reassigned: ({ itemType, fromName, toName }) => ({
    text: `Reassigned ${aRequest(itemType)}`,
    changes: { waitingFor: { from: holder(fromName), to: toName } },
  }),
};

const toAdmins = (obstacle) => `${obstacle}, so this goes to the admins.`;

export const trailNotes = {
  no_manager: toAdmins('No manager is set'),
  no_managers_manager: toAdmins("No manager's manager is set"),
  no_department_head: toAdmins('No department head is set'),
  own_request: ({ name }) => toAdmins(`${name} cannot decide their own request`),
  approver_left: ({ name }) => toAdmins(`${name} is no longer on the staff`),
  not_an_approver: ({ name }) => toAdmins(`${name} is no longer an approver`),
  approver_barred: ({ name }) => toAdmins(`${name} had a part in this`),
  nobody_else: 'There is no second person to decide this, so it counts as approved.',
  only_admin: ({ name }) => `${name} is the only active admin, so may decide their own request.`,
  approved_earlier: ({ name }) => `${name} approved an earlier step, so another admin decides this one.`,
  step_passed: ({ name }) =>
    `Counts as approved by ${name}, who approved an earlier step and would be asked again.`,
  deputy_stands_in: ({ deputyName, name, startDate, endDate }) =>
    `${deputyName} stands in for ${name} from ${describeDate(startDate)} to ${describeDate(endDate)}.`,
  step_moved: ({ fromName, toName }) => `Moved from ${holder(fromName)} to ${holder(toName)}.`,
  step_reassigned: ({ byName, fromName, toName }) =>
    `${byName} reassigned this from ${holder(fromName)} to ${toName}.`,
  holder_removed: ({ name }) => `This is no longer with ${name}.`,
  step_held_back: ({ name, refusal }) => `Back with ${name}, since it could not be approved. ${refusal}`,
};
