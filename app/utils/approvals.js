import { showCount } from '../../core/approvals/rules/counts';
import { CLAIM_FLOW } from '../../core/claims/rules/flow';
import { LEAVE_FLOW } from '../../core/leave/rules/flow';
import { PROFILE_FLOW } from '../../core/profile/rules';
import { SECTIONS } from './profile';

export const APPROVER_RULES = {
  direct_manager: { label: 'Direct manager', icon: 'git-network-outline' },
  admin: { label: 'Any admin', icon: 'shield-checkmark-outline' },
  person: { label: 'A named person', icon: 'person-outline' },
};

export const MODULES = {
  leave: {
    ...LEAVE_FLOW,
    title: 'Leave',
    icon: 'calendar-outline',
    covers: 'Leave requests and their cancellations',
  },
  claim: { ...CLAIM_FLOW, title: 'Claims', icon: 'receipt-outline', covers: 'Expense claims' },
  profile: {
    ...PROFILE_FLOW,
    title: 'Profile changes',
    icon: 'person-outline',
    covers: 'Particulars, contacts and family',
  },
};

export const flowTitle = (module, section) => (section ? SECTIONS[section].title : MODULES[module].title);

export const isFlowScope = (module, section) =>
  Object.hasOwn(MODULES, module) && (!section || MODULES[module].sections.includes(section));

/** Whom a step of a trail is for, in words that can follow "waiting for". */
export const holderOf = ({ approverName, approverRule, reachedAt }) =>
  approverName ?? (approverRule === 'direct_manager' && !reachedAt ? 'the manager' : 'an admin');

/** Who has an item now: 'Mei Tan', 'an admin', or null once it is closed. */
export function currentHolder(trail) {
  const step = trail.find(({ decision }) => decision === 'pending');
  return step ? holderOf(step) : null;
}

export const countRequests = (count) => `${showCount(count)} ${count === 1 ? 'request' : 'requests'}`;
