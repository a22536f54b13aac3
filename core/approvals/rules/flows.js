export const APPROVER_RULES = ['direct_manager', 'admin', 'person'];

export const ITEM_TYPES = ['leave', 'leave_cancellation', 'claim', 'profile', 'time_correction'];

/** What an admin can set a flow for, and the one step that each takes until they do. */
export const FLOW_MODULES = {
  leave: { defaultRule: 'direct_manager', sections: [] },
  claim: { defaultRule: 'direct_manager', sections: [] },
  profile: { defaultRule: 'admin', sections: ['particulars', 'emergency', 'family'] },
};

/**
 * The steps that a submission takes, given the flows that were set: its section's, else its module's, else
 * the default. `source` says which. An item of no module takes one step to the manager.
 */
export function flowInForce(flows, module, section) {
  const flowOf = (wanted) => flows.find((flow) => flow.module === module && flow.section === wanted);
  const flow = (section && flowOf(section)) || flowOf(null);
  if (flow) return { source: flow.section ? 'section' : 'module', steps: flow.steps };
  const approverRule = FLOW_MODULES[module]?.defaultRule ?? 'direct_manager';
  return { source: 'default', steps: [{ approverRule }] };
}
