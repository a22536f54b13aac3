import { findAmountProblem, findFigureProblem, fromMinor, toMinor } from '../../common/money.js';

export const APPROVER_RULES = ['direct_manager', 'managers_manager', 'department_head', 'admin', 'person'];

/** What a kind takes that names no flow of its own. */
const ONE_STEP_TO_MANAGER = { defaultRule: 'direct_manager' };

/**
 * The steps that a submission takes, given the flows that were set: its section's, else its module's, else
 * the default. `source` says which. `flowModule` is a kind's `{module, defaultRule, sections, measure?}`.
 */
export function flowInForce(flows, flowModule, section) {
  const { module, defaultRule } = flowModule ?? ONE_STEP_TO_MANAGER;
  const flowOf = (wanted) => flows.find((flow) => flow.module === module && flow.section === wanted);
  const flow = (section && flowOf(section)) || flowOf(null);
  if (flow) return { source: flow.section ? 'section' : 'module', steps: flow.steps };
  return { source: 'default', steps: [{ approverRule: defaultRule }] };
}

/** What a step's `above` can count. `toFigure` gives the stored form of text in which no problem is found. */
export const MEASURES = {
  money: {
    findProblem: findAmountProblem,
    toFigure: (text, currency) => fromMinor(toMinor(text, currency), currency),
  },
  days: { findProblem: (text) => findFigureProblem(text, 2), toFigure: (text) => Number(text) },
};

/** An item with no figure takes every step, so that none is skipped for want of one. */
export const stepApplies = ({ above }, figure) =>
  above === undefined || figure === undefined || Number(figure) > Number(above);
