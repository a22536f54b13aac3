import PayDocuments from '../../screens/Pay/PayDocuments';

const own = (screen) => ({ access: 'documentsOnly', ...screen });
const payroll = (screen) => ({ access: 'payroll', parent: 'PublishDocuments', ...screen });

export default {
  screens: [
    own({ name: 'PayDocuments', path: 'pay', title: 'Pay documents', parent: 'Me', component: PayDocuments }),
    own({
      name: 'PayDocument',
      path: 'pay/:id',
      title: 'Pay document',
      parent: 'PayDocuments',
      load: () => import('../../screens/Pay/PayDocument'),
    }),
    payroll({
      name: 'PublishDocuments',
      path: 'admin/documents',
      title: 'Publish documents',
      parent: 'AdminConsole',
      load: () => import('../../screens/Pay/PublishDocuments'),
    }),
    payroll({
      name: 'PublishOne',
      path: 'admin/documents/one',
      title: 'Publish one document',
      load: () => import('../../screens/Pay/PublishOne'),
    }),
    payroll({
      name: 'PayBatchForm',
      path: 'admin/documents/batch',
      title: 'Publish for everyone',
      load: () => import('../../screens/Pay/PayBatchForm'),
    }),
    payroll({
      name: 'PayBatch',
      path: 'admin/documents/batches/:id',
      title: 'Batch',
      load: () => import('../../screens/Pay/PayBatch'),
    }),
    payroll({
      name: 'PayEntry',
      path: 'admin/documents/batches/:id/entries/:entryId',
      title: 'Review',
      load: () => import('../../screens/Pay/PayEntry'),
    }),
    payroll({
      name: 'PayLayout',
      path: 'admin/documents/batches/:id/entries/:entryId/point',
      title: 'Point at the number and name',
      load: () => import('../../screens/Pay/PayLayout'),
    }),
    payroll({
      name: 'DeliveryReport',
      path: 'admin/documents/delivery',
      title: 'Delivery report',
      load: () => import('../../screens/Pay/DeliveryReport'),
    }),
  ],
  adminSections: [
    {
      title: 'Publish documents',
      description: 'Tax statements and pay slips, one or a whole year',
      icon: 'document-text-outline',
      group: 'Pay',
      screen: 'PublishDocuments',
    },
    {
      title: 'Delivery report',
      description: 'Who has opened theirs, who is missing and who needs paper',
      icon: 'mail-open-outline',
      group: 'Pay',
      screen: 'DeliveryReport',
    },
  ],
  menu: [
    {
      title: 'Pay documents',
      description: 'Pay slips and tax statements',
      icon: 'document-text-outline',
      screen: 'PayDocuments',
      rail: true,
    },
  ],
};
