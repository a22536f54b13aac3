const flowStep = (module, title) => ({
  key: `${module}Flow`,
  title,
  icon: 'git-branch-outline',
  isFlow: true,
  opens: ['FlowEditor', { module }],
});

// The flows come last: they can then name people, and the list does not go before its optional steps are seen.
const STEPS = [
  {
    key: 'leaveType',
    title: 'Add a leave type',
    subtitle: 'Such as Annual, with its days a year',
    icon: 'calendar-outline',
    opens: ['LeaveTypeForm'],
  },
  {
    key: 'site',
    title: 'Add a work site',
    subtitle: 'Where staff clock in',
    icon: 'location-outline',
    opens: ['SiteForm'],
  },
  {
    key: 'claimTemplate',
    title: 'Add a claim template',
    subtitle: 'Needed before anyone can claim',
    icon: 'receipt-outline',
    opens: ['TemplateBuilder'],
    optional: true,
  },
  {
    key: 'staff',
    title: 'Import your staff',
    subtitle: 'From a CSV or Excel file',
    icon: 'people-outline',
    opens: ['StaffImport'],
    optional: true,
  },
  {
    key: 'leaveOpenings',
    title: 'Enter leave already taken',
    subtitle: 'The leave year began before you started here',
    icon: 'flag-outline',
    opens: ['LeaveOpenings'],
  },
  flowStep('leave', 'Choose who approves leave'),
  flowStep('claim', 'Choose who approves claims'),
  flowStep('profile', 'Choose who approves profile changes'),
];

/** The checklist for Home's `setup`, or null once only optional steps are left. */
export function checklistOf(setup) {
  if (!setup) return null;
  const steps = STEPS.filter(({ key }) => key in setup).map((step) => ({ ...step, done: setup[step.key] }));
  if (steps.every(({ done, optional }) => done || optional)) return null;
  const finished = steps.filter(({ done }) => done);
  return { steps, doneCount: finished.length, hasFlow: finished.some(({ isFlow }) => isFlow) };
}
