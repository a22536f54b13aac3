import { randomUUID } from 'node:crypto';
import { fold } from '../core/people/words.js';
import { addCompany } from '../server/commands/accounts.js';
import { createClient } from './client.js';

export const PASSWORD = 'correct horse battery';

const emailOf = (fullName) => `${fold(fullName).replace(/\W+/g, '.')}@example.com`;

/** Activates an account. A person is their employee record and an API client in one. */
export async function activate(url, companyCode, email, code) {
  const { token, employee } = await createClient(url).post('/auth/activate', {
    companyCode,
    email,
    code,
    password: PASSWORD,
  });
  return { ...employee, companyCode, password: PASSWORD, ...createClient(url, token) };
}

/** The company of `admin`. `hire(fields)` adds a person, and `hireTeam()` a manager and their report. */
export function companyOf(url, admin) {
  const code = admin.companyCode;
  let hired = 0;

  async function hire(fields = {}) {
    hired += 1;
    const { fullName = `Person ${hired}`, email = emailOf(fullName) } = fields;
    const { inviteCode } = await admin.post('/employees', { role: 'employee', ...fields, fullName, email });
    return activate(url, code, email, inviteCode);
  }

  async function hireTeam() {
    const manager = await hire({ fullName: 'Mei Tan', role: 'approver' });
    return { manager, employee: await hire({ fullName: 'Eli Novak', approverId: manager.id }) };
  }

  return { code, admin, hire, hireTeam };
}

export async function createCompany(
  { application, url },
  { timezone = 'Asia/Singapore', currency = 'USD', code = randomUUID().slice(0, 8) } = {},
) {
  const adminEmail = emailOf('Ada Lim');
  const details = { code, name: 'Acme', timezone, currency, adminName: 'Ada Lim', adminEmail };
  const admin = await activate(url, code, adminEmail, await addCompany(application, details));
  return companyOf(url, admin);
}

/** A new company with `admin`, `manager` and `employee`. */
export async function staffedCompany(server, settings) {
  const company = await server.createCompany(settings);
  return { ...company, ...(await company.hireTeam()) };
}

/** The step of an item that waits in this person's queue, if any. */
export const findInQueue = async (person, item) =>
  (await person.get('/approvals?limit=200')).items.find(({ itemId }) => itemId === item.id);

/** Decides the step of an item that waits in this person's queue. */
export async function decideItem(approver, itemId, decision = 'approved', remark = undefined) {
  const step = await findInQueue(approver, { id: itemId });
  if (!step) throw new Error(`The item is not in the queue of ${approver.fullName}.`);
  return approver.post(`/approvals/${step.id}/decision`, { decision, remark });
}
