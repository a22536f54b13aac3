import { showCount } from '../../core/approvals/rules/counts';
import { CLAIM_FLOW } from '../../core/claims/rules/flow';
import { LEAVE_FLOW } from '../../core/leave/rules/flow';
import { PROFILE_FLOW } from '../../core/profile/rules';
import { formatMoney, plural } from './format';
import { SECTIONS } from './profile';

export const APPROVER_RULES = {
  direct_manager: { label: 'Direct manager', icon: 'git-network-outline' },
  managers_manager: { label: 'Manager’s manager', icon: 'arrow-up-outline' },
  department_head: { label: 'Department head', icon: 'business-outline' },
  admin: { label: 'Any admin', icon: 'shield-checkmark-outline' },
  person: { label: 'A named person', icon: 'person-outline' },
};

export const MODULES = {
  leave: {
    ...LEAVE_FLOW,
    title: 'Leave',
    icon: 'calendar-outline',
    covers: 'Leave requests and their cancellations',
    sectionsTitle: 'Leave types',
  },
  claim: {
    ...CLAIM_FLOW,
    title: 'Claims',
    icon: 'receipt-outline',
    covers: 'Expense claims',
    sectionsTitle: 'Claim templates',
  },
  profile: {
    ...PROFILE_FLOW,
    title: 'Profile changes',
    icon: 'person-outline',
    covers: 'Particulars, contacts, family and your own sections',
    sectionsTitle: 'Profile sections',
  },
};

/** A module's built-in sections, and those of the company's `sections`, as `{id, name, icon, active}`. */
export const sectionsOf = (module, sections) => [
  ...MODULES[module].sections.map((id) => ({
    id,
    name: SECTIONS[id].title,
    icon: SECTIONS[id].icon,
    active: true,
  })),
  ...sections.filter((one) => one.module === module).map((one) => ({ ...one, icon: MODULES[module].icon })),
];

export const describeFigure = (module, figure, currency) =>
  MODULES[module].measure === 'money' ? formatMoney(figure, currency) : plural(figure, 'day');

const NOT_YET_NAMED = {
  direct_manager: 'the manager',
  managers_manager: 'the manager’s manager',
  department_head: 'the department head',
};

/** Whom a step of a trail is for, in words that can follow "waiting for". */
export const holderOf = ({ approverName, approverRule, reachedAt }) =>
  approverName ?? ((!reachedAt && NOT_YET_NAMED[approverRule]) || 'an admin');

/** Who has an item now: 'Mei Tan', 'an admin', or null once it is closed. */
export function currentHolder(trail) {
  const step = trail.find(({ decision }) => decision === 'pending');
  return step ? holderOf(step) : null;
}

export const countRequests = (count) => `${showCount(count)} ${count === 1 ? 'request' : 'requests'}`;
