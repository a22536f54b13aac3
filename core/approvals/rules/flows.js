export const APPROVER_RULES = ['direct_manager', 'admin', 'person'];

/** What a kind takes that names no flow of its own. */
const ONE_STEP_TO_MANAGER = { defaultRule: 'direct_manager' };

/**
 * The steps that a submission takes, given the flows that were set: its section's, else its module's, else
 * the default. `source` says which. `flowModule` is a kind's `{module, defaultRule, sections}`.
 */
export function flowInForce(flows, flowModule, section) {
  const { module, defaultRule } = flowModule ?? ONE_STEP_TO_MANAGER;
  const flowOf = (wanted) => flows.find((flow) => flow.module === module && flow.section === wanted);
  const flow = (section && flowOf(section)) || flowOf(null);
  if (flow) return { source: flow.section ? 'section' : 'module', steps: flow.steps };
  return { source: 'default', steps: [{ approverRule: defaultRule }] };
}
