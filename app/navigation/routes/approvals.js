import useApprovalsWaiting from '../../hooks/approvals/useApprovalsWaiting';

export default {
  screens: [
    {
      name: 'Approvals',
      path: 'approvals',
      title: 'Approvals',
      access: 'approver',
      load: () => import('../../screens/Approvals/Approvals'),
    },
    {
      name: 'ApprovalDetail',
      path: 'approvals/:id',
      title: 'Request',
      access: 'approver',
      parent: 'Approvals',
      load: () => import('../../screens/Approvals/ApprovalDetail'),
    },
    {
      name: 'Deputy',
      path: 'deputy',
      title: 'Your deputy',
      access: 'approver',
      parent: 'Approvals',
      load: () => import('../../screens/Approvals/Deputy'),
    },
    {
      name: 'OpenApprovals',
      path: 'admin/open-requests',
      title: 'Open requests',
      access: 'admin',
      load: () => import('../../screens/Approvals/OpenApprovals'),
    },
    {
      name: 'ApprovalFlows',
      path: 'admin/flows',
      title: 'Approval flows',
      access: 'admin',
      load: () => import('../../screens/Approvals/ApprovalFlows'),
    },
    {
      name: 'FlowEditor',
      path: 'admin/flows/:module',
      title: 'Approval flow',
      access: 'admin',
      parent: 'ApprovalFlows',
      load: () => import('../../screens/Approvals/FlowEditor'),
    },
    {
      name: 'AuditLog',
      path: 'admin/audit-log',
      title: 'Audit log',
      access: 'admin',
      load: () => import('../../screens/Audit/AuditLog'),
    },
  ],
  adminSections: [
    {
      title: 'Approval flows',
      description: 'Who decides leave, claims and profile changes',
      icon: 'git-network-outline',
      group: 'Approvals',
      screen: 'ApprovalFlows',
    },
    {
      title: 'Open requests',
      description: 'Everything that waits, by age, with reassignment',
      icon: 'hourglass-outline',
      group: 'Approvals',
      screen: 'OpenApprovals',
    },
    {
      title: 'Audit log',
      description: 'Who changed what, and when',
      icon: 'document-text-outline',
      group: 'Company',
      screen: 'AuditLog',
    },
  ],
  menu: [
    {
      title: 'Approvals',
      description: 'Requests that wait for your decision',
      icon: 'checkmark-done-outline',
      screen: 'Approvals',
      useBadge: useApprovalsWaiting,
      rail: true,
    },
    {
      title: 'Your deputy',
      description: 'Who decides while you are away',
      icon: 'people-outline',
      screen: 'Deputy',
    },
  ],
};
