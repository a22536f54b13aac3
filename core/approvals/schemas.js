import { object } from 'yup';
import {
  choice,
  date,
  figure,
  id,
  lastDate,
  listOf,
  note,
  record,
  satisfying,
  text,
  timeOfDay,
} from '../common/fields.js';
import { LIMITS } from '../common/limits.js';
import { APPROVER_RULES } from './rules/flows.js';

const stepSchema = record({
  above: figure(),
  approverRule: choice(APPROVER_RULES).required(),
  approverId: id().when('approverRule', {
    is: 'person',
    then: (schema) => schema.required('Choose who decides this step.'),
    otherwise: (schema) => schema.test('absent', 'Only a person step names someone.', (value) => !value),
  }),
});

const steps = () => listOf(stepSchema, LIMITS.flowSteps).required().min(1, 'A flow needs at least one step.');

export const flowSchema = record({
  section: text().min(1).nullable(),
  steps: steps().test(
    'always',
    'One step must apply to every request.',
    (list) =>
      !Array.isArray(list) || list.length === 0 || list.some((step) => (step?.above ?? null) === null),
  ),
  expected: record({ steps: steps() }),
});

const verdictSchema = record({
  decision: choice(['approved', 'rejected']).required(),
  remark: note()
    .nullable()
    .when('decision', { is: 'rejected', then: (remark) => remark.required('Say why you reject this.') }),
});

export const decisionSchema = verdictSchema.shape({
  times: record({ date: date().required(), inTime: timeOfDay().required(), outTime: timeOfDay() })
    .optional()
    .default(undefined),
  amounts: satisfying(
    object(),
    (amounts) => Object.values(amounts).every((amount) => typeof amount === 'string'),
    'Send money as text, such as "12.50".',
  ),
});

export const severalDecisionsSchema = verdictSchema.shape({
  ids: listOf(id(), LIMITS.pageSize).required().min(1),
});

export const reassignmentSchema = record({ approverId: id().required('Choose who should decide it.') });

export const deputySchema = record({
  deputyId: id().required('Choose who stands in for you.'),
  startDate: date().required(),
  endDate: lastDate('startDate').required(),
  expected: record({ deputyId: id().nullable(), startDate: date(), endDate: date() }),
});
