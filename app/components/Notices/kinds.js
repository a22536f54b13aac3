import approvalKinds from '../Approvals/kinds';

const ownItem = ({ itemType, itemId }) => approvalKinds[itemType]?.ownScreen(itemId);

const DOCUMENT = {
  icon: 'document-text-outline',
  screen: ({ itemId, count, needsAction }) =>
    count === 1 && needsAction ? ['PayDocument', { id: itemId }] : ['PayDocuments'],
};

const security = (screen) => ({ icon: 'key-outline', screen: () => [screen] });

/** Each kind of notice's icon, and the `[name, params]` of the screen that shows its item. */
export default {
  waiting: { icon: 'file-tray-outline', screen: ({ stepId }) => ['ApprovalDetail', { id: stepId }] },
  overdue: { icon: 'hourglass-outline', screen: () => ['Approvals'] },
  decided: { icon: 'checkmark-done-outline', screen: ownItem },
  changed: { icon: 'create-outline', screen: ownItem },
  paid: { icon: 'cash-outline', screen: ownItem },
  document_published: DOCUMENT,
  document_unopened: DOCUMENT,
  document_withdrawn: DOCUMENT,
  days_expiring: { icon: 'calendar-outline', screen: () => ['Leave'] },
  clock_out_missing: { icon: 'time-outline', screen: ({ date }) => ['Timesheet', { week: date }] },
  email_changed: security('Account'),
  password_changed: security('Account'),
  sensitive_changed: security('Me'),
};
