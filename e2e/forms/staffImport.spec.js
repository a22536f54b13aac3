import { csv } from '../../sample/people.js';
import { listed, testForms } from '../support/forms.js';
import { previewSheet } from '../support/people.js';

testForms({
  'staff import': ({ admin }) => ({
    as: admin,
    path: 'admin/employees/import',
    open: (page) => previewSheet(page, csv('Name,Email', 'Bo Li,bo@example.com')),
    submit: 'Import 1 person',
    stored: listed(admin, '/employees?search=bo'),
    is: [{ fullName: 'Bo Li' }],
  }),
});
