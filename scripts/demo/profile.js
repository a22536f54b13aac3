import { addDays } from '../../core/common/dates.js';
import { decideItem } from '../../sample/company.js';
import {
  addRelative,
  addSection,
  ADMIN,
  askToChange,
  askWithProof,
  BANK_SECTION,
  enterChange,
  MANAGER,
  PASS_SECTION,
  setProfileFlow,
} from '../../sample/profile.js';
import { samplePdf } from '../../sample/samples.js';

export async function seed({ admin, manager, employee, colleagues, today, server }) {
  const [priya, jonas, sofia] = colleagues;
  const daysAgo = (days, time = '02:20') => server.setTime(`${addDays(today, -days)}T${time}:00Z`);

  await daysAgo(20);
  await setProfileFlow(admin, ADMIN);
  await admin.put('/approval-flows/profile', { section: 'particulars', steps: [MANAGER, ADMIN] });
  await admin.patch(`/employees/${employee.id}`, {
    phone: '+65 8123 4417',
    address: '18 Tiong Poh Road, #03-11, Singapore 160018',
    dateOfBirth: '1991-08-14',
    nationalId: 'S0000417D',
  });
  await admin.patch(`/employees/${priya.id}`, {
    phone: '+65 9004 2210',
    address: '7 Marine Terrace, #10-02, Singapore 440007',
  });

  await daysAgo(18);
  const contact = await addRelative(employee, admin, {
    name: 'Ana Novak',
    relationship: 'Spouse',
    phone: '+65 8123 9020',
  });
  await addRelative(
    employee,
    admin,
    { name: 'Ana Novak', relationship: 'spouse', dateOfBirth: '1992-03-02' },
    'family',
  );
  await addRelative(
    employee,
    admin,
    { name: 'Luka Novak', relationship: 'child', dateOfBirth: '2021-11-23' },
    'family',
  );

  await daysAgo(15);
  const bank = await addSection(admin, BANK_SECTION);
  const pass = await addSection(admin, { ...PASS_SECTION, adminOnly: true });
  const account = { bank: 'Harbour Bank', account: '072-554190-3' };
  await decideItem(admin, (await askWithProof(employee, { section: bank.id, after: account })).id);
  await enterChange(admin, jonas, { kind: 'Employment Pass', until: addDays(today, 41) }, pass.id);

  await daysAgo(9);
  const renaming = await askToChange(employee, { fullName: 'Elias Novak' });
  await daysAgo(8, '07:45');
  await decideItem(manager, renaming.id);
  await decideItem(admin, renaming.id, 'rejected', 'Please attach a document that shows the new name.');

  await daysAgo(4);
  const { fileId } = await priya.upload(
    await samplePdf('Tenancy agreement: 52 Joo Chiat Place, Singapore 427776'),
    'Tenancy.pdf',
  );
  const move = { address: '52 Joo Chiat Place, Singapore 427776', phone: '+65 9004 7781' };
  await priya.post('/profile-changes', { section: 'particulars', after: move, attachmentId: fileId });

  await daysAgo(2, '06:10');
  await decideItem(manager, (await askToChange(jonas, { phone: '+65 8777 0193' })).id);
  await askToChange(
    sofia,
    { name: 'Inês Duarte', relationship: 'Mother', phone: '+351 21 555 0142' },
    'emergency',
  );
  await daysAgo(1);
  await askToChange(employee, { id: contact.id, phone: '+65 8990 1276' }, 'emergency');
  await server.setTime(null);
}
