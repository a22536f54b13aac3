import { choice, date, id, lastDate, listOf, note, record, text } from '../common/fields.js';
import { LIMITS } from '../common/limits.js';
import { APPROVER_RULES } from './rules/flows.js';

const stepSchema = record({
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
  steps: steps(),
  expected: record({ steps: steps() }),
});

export const decisionSchema = record({
  decision: choice(['approved', 'rejected']).required(),
  remark: note()
    .nullable()
    .when('decision', { is: 'rejected', then: (remark) => remark.required('Say why you reject this.') }),
});

export const severalDecisionsSchema = decisionSchema.shape({
  ids: listOf(id(), LIMITS.pageSize).required().min(1),
});

export const reassignmentSchema = record({ approverId: id().required('Choose who should decide it.') });

export const deputySchema = record({
  deputyId: id().required('Choose who stands in for you.'),
  startDate: date().required(),
  endDate: lastDate('startDate').required(),
  expected: record({ deputyId: id().nullable(), startDate: date(), endDate: date() }),
});
