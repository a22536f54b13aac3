import { decideItem, findInQueue } from './company.js';
import { samplePdf } from './samples.js';

export const MANAGER = { approverRule: 'direct_manager' };
export const ADMIN = { approverRule: 'admin' };
export const named = ({ id }) => ({ approverRule: 'person', approverId: id });

export const SAMPLE_CONTACT = { name: 'Ana Novak', relationship: 'Sister', phone: '+65 6123 4567' };

export const BANK_SECTION = {
  name: 'Bank account',
  proofRequired: true,
  fields: [
    { key: 'bank', label: 'Bank', type: 'text', required: true },
    { key: 'account', label: 'Account number', type: 'text', required: true, sensitive: true },
  ],
};

export const PASS_SECTION = {
  name: 'Work pass',
  fields: [
    { key: 'kind', label: 'Type of pass', type: 'text' },
    { key: 'until', label: 'Expiry date', type: 'date', expiry: true },
  ],
};

export const addSection = (admin, section) => admin.post('/profile-sections', section);

export const enterChange = (admin, person, after, section) =>
  admin.post(`/employees/${person.id}/profile-changes`, { section, after });

/** Asks for a change, with a new PDF as its proof. */
export async function askWithProof(person, body, headers) {
  const { fileId } = await person.upload(await samplePdf('Letter from the bank'), 'Letter.pdf');
  return person.post('/profile-changes', { ...body, attachmentId: fileId }, headers);
}

export const tryToDecide = (person, step, body = { decision: 'approved' }) =>
  person.try.post(`/approvals/${step.id}/decision`, body);

export const setProfileFlow = (admin, ...steps) => admin.put('/approval-flows/profile', { steps });

export const askToChange = (person, after, section = 'particulars') =>
  person.post('/profile-changes', { section, after });

/** Adds a contact or family member through a flow of one step, and answers the stored row. */
export async function addRelative(person, approver, after = SAMPLE_CONTACT, section = 'emergency') {
  await decideItem(approver, (await askToChange(person, after, section)).id);
  const me = await person.get('/me');
  return (section === 'family' ? me.familyMembers : me.emergencyContacts).at(-1);
}

/** The names of those among `people` who have the item in their queue. */
export async function whoHolds(item, ...people) {
  const steps = await Promise.all(people.map((person) => findInQueue(person, item)));
  return people.filter((_, index) => steps[index]).map(({ fullName }) => fullName);
}

export const trailOf = async (person, change) => (await person.get(`/profile-changes/${change.id}`)).trail;

export const notesOf = async (person, change) =>
  (await trailOf(person, change)).flatMap(({ notes }) => notes.map(({ text }) => text));
