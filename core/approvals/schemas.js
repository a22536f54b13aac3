import { choice, listOf, note, record } from '../common/fields.js';
import { LIMITS } from '../common/limits.js';

export const flowSchema = record({
  steps: listOf(record({ approverRule: choice(['direct_manager', 'admin']).required() }), LIMITS.flowSteps)
    .required()
    .min(1),
});

export const decisionSchema = record({
  decision: choice(['approved', 'rejected']).required(),
  remark: note().when('decision', {
    is: 'rejected',
    then: (remark) => remark.required('Say why you reject this.'),
  }),
});
