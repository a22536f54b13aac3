import {
  addTemplate,
  approvedClaim,
  claimBody,
  draftClaim,
  item,
  PROJECT,
  submitClaim,
  templateBody,
} from '../claims.js';
import { samplePhoto } from '../samples.js';

export async function createRecords({ admin, manager, employee }) {
  const settings = {
    fields: [
      { ...PROJECT, help: 'Who pays' },
      { key: 'kind', label: 'Kind', type: 'text', perItem: true },
    ],
    maxPerItem: '500.00',
    yearlyLimit: '90000.00',
    yearStartsOn: '04-01',
    taxRates: ['9'],
  };
  const template = await addTemplate(admin, settings);
  const edited = await addTemplate(admin, { ...settings, name: 'Meals' });
  const { fileId } = await employee.upload(await samplePhoto());
  const foreign = item(undefined, {
    originalAmount: '20.00',
    originalCurrency: 'EUR',
    rate: '1.1',
    taxAmount: '1.00',
  });
  const claim = [
    template,
    [item('12.50', { receiptFileId: fileId, taxRate: '9', values: { kind: 'Fare' } }), foreign],
    { project: 'Apollo' },
  ];
  const body = claimBody(...claim);

  const approved = await approvedClaim({ employee, manager }, ...claim);
  const exportOne = async () => {
    await approvedClaim({ employee, manager }, ...claim);
    return admin.post('/claims/exports', {});
  };
  const [paid, unpaid, voidable] = [await exportOne(), await exportOne(), await exportOne()];
  const { approvedOn: paidOn } = (await admin.get('/claims/approved?includePaid=true')).items[0];
  await admin.post(`/claims/exports/${paid.id}/payment`, { paidOn });
  const withdrawn = await employee.post(`/claims/${(await submitClaim(employee, ...claim)).id}/withdraw`);
  const own = ({ id }) => ({ as: employee, params: { id } });
  const managed = ({ id }) => ({ as: admin, params: { id } });

  return {
    'POST /claims/templates': {
      as: admin,
      body: templateBody({
        ...settings,
        name: 'Mileage',
        unitName: 'km',
        unitRate: '0.45',
        rateFrom: '2025-01-01',
      }),
    },
    'GET /claims/templates/:id': own(template),
    'PUT /claims/templates/:id': {
      ...managed(edited),
      body: templateBody({ ...settings, name: 'Meals', active: true }),
    },
    'GET /claims/templates/:id/versions': managed(template),
    'POST /claims': { as: employee, body },
    'GET /claims/drafts/:key': { as: employee, params: { key: 'from-my-phone' } },
    'PUT /claims/drafts/:key': { as: employee, params: { key: 'from-my-phone' }, body },
    'GET /claims/:id': own(approved),
    'PUT /claims/:id': { ...own(await draftClaim(employee, ...claim)), body },
    'DELETE /claims/:id': own(await draftClaim(employee, ...claim)),
    'POST /claims/:id/submit': own(await draftClaim(employee, ...claim)),
    'POST /claims/:id/withdraw': own(await submitClaim(employee, ...claim)),
    'POST /claims/:id/copy': own(withdrawn),
    'POST /claims/exports': { as: admin, body: { from: '2020-01-01', to: '2199-12-31', includePaid: true } },
    'GET /claims/exports/:id': managed(unpaid),
    'GET /claims/exports/:id/csv': managed(unpaid),
    'GET /claims/exports/:id/owed': managed(unpaid),
    'POST /claims/exports/:id/void': managed(voidable),
    'GET /claims/exports/:id/receipts/link': managed(unpaid),
    'GET /claims/exports/:id/receipts': managed(unpaid),
    'POST /claims/exports/:id/payment': { ...managed(unpaid), body: { paidOn } },
    'DELETE /claims/exports/:id/payment': managed(paid),
  };
}
