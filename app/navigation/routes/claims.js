import ClaimDetail from '../../screens/Claims/ClaimDetail';
import ClaimForm from '../../screens/Claims/ClaimForm';
import ClaimList from '../../screens/Claims/ClaimList';
import ClaimTemplatePicker from '../../screens/Claims/ClaimTemplatePicker';

export default {
  tab: { name: 'Claims', path: 'claims', title: 'Claims', icon: 'receipt', component: ClaimList },
  screens: [
    { name: 'ClaimTemplatePicker', path: 'claims/new', title: 'New claim', component: ClaimTemplatePicker },
    { name: 'ClaimForm', path: 'claims/drafts/:draftKey', title: 'Claim', component: ClaimForm },
    { name: 'ClaimDetail', path: 'claims/:id', title: 'Claim', component: ClaimDetail },
    {
      name: 'ClaimTemplates',
      path: 'admin/claim-templates',
      title: 'Claim templates',
      access: 'admin',
      load: () => import('../../screens/Claims/ClaimTemplates'),
    },
    {
      name: 'TemplateBuilder',
      path: 'admin/claim-templates/builder',
      title: 'Claim template',
      access: 'admin',
      parent: 'ClaimTemplates',
      load: () => import('../../screens/Claims/TemplateBuilder'),
    },
    {
      name: 'TemplateHistory',
      path: 'admin/claim-templates/:id/history',
      title: 'Template history',
      access: 'admin',
      parent: 'ClaimTemplates',
      load: () => import('../../screens/Claims/TemplateHistory'),
    },
    {
      name: 'ClaimPayments',
      path: 'admin/claim-payments',
      title: 'Claim payments',
      access: 'finance',
      load: () => import('../../screens/Claims/ClaimPayments'),
    },
    {
      name: 'ClaimExport',
      path: 'admin/claim-payments/:id',
      title: 'Export',
      access: 'finance',
      parent: 'ClaimPayments',
      load: () => import('../../screens/Claims/ClaimExport'),
    },
  ],
  adminSections: [
    {
      title: 'Claim templates',
      description: 'Forms, limits, rates and receipt rules',
      icon: 'document-text-outline',
      group: 'Claims',
      screen: 'ClaimTemplates',
    },
    {
      title: 'Claim payments',
      description: 'Export approved claims and mark them as paid',
      icon: 'cash-outline',
      group: 'Claims',
      screen: 'ClaimPayments',
    },
  ],
};
