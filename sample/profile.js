import { decideItem, findInQueue } from './company.js';

export const MANAGER = { approverRule: 'direct_manager' };
export const ADMIN = { approverRule: 'admin' };
export const named = ({ id }) => ({ approverRule: 'person', approverId: id });

export const SAMPLE_CONTACT = { name: 'Ana Novak', relationship: 'Sister', phone: '+65 6123 4567' };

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
