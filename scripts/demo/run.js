import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { v7 as timeOrderedId } from 'uuid';
import { runServer } from '../../server/runServer.js';
import { createCompany, PASSWORD } from '../../sample/company.js';
import { ROOT } from '../support/install.js';
import { createDemoMail } from './mail.js';
import { seedPeople } from './people.js';

const HOST = '127.0.0.1';
const FEATURES = ['leave', 'claims', 'attendance', 'periods', 'profile', 'pay', 'notices'];

const SIGN_INS = {
  employee: 'Employee',
  manager: 'Manager',
  admin: 'Admin',
  director: 'Department head',
  accountant: 'Finance, payroll',
  partTimer: 'Part-timer',
  nightWorker: 'Night worker',
};

export async function seedSampleCompany(server) {
  const company = await createCompany(server, { code: 'demo', currency: 'SGD' });
  const { today } = await company.admin.get('/time');
  const people = await seedPeople({ ...company, today });
  for (const feature of FEATURES) await (await import(`./${feature}.js`)).seed({ ...people, today, server });
  return people;
}

/** The history is written through a server of its own, which can be set to past times and sends no mail. */
async function seedFolder(data) {
  let seedTime = null;
  let idsMade = 0;
  const clock = () => seedTime ?? Date.now();
  // Lists are in the order of their ids, so a back-dated record needs a back-dated id.
  const newId = () => {
    idsMade += 1;
    return timeOrderedId({ msecs: clock(), seq: idsMade });
  };
  const setTime = (instant) => {
    seedTime = instant && new Date(instant).getTime();
  };
  const server = await runServer({ data, host: HOST, port: 0, clock, newId });
  const people = await seedSampleCompany({ ...server, setTime });
  await server.stop();
  return people;
}

/** The sample's password is public, so it starts afresh in its own folder and listens on loopback only. */
export async function runDemo() {
  const data = join(ROOT, 'demo-data');
  await rm(data, { recursive: true, force: true });
  console.log('Making the sample company…');
  const people = await seedFolder(data);
  const port = Number(process.env.PORT ?? 8080);
  const mail = createDemoMail(join(data, 'mail.txt'));
  const server = await runServer({ data, host: HOST, port, publicUrl: `http://${HOST}:${port}`, mail });

  console.log(`The sample company is running at ${server.url}/app/\n`);
  const emails = Object.entries(SIGN_INS).map(([key, label]) => [label, people[key].email]);
  for (const [label, value] of [['Company code', 'demo'], ['Password', PASSWORD], ...emails])
    console.log(label.padEnd(18) + value);
  console.log('\nNo mail is sent. It is shown here as you use the app, and kept in demo-data/mail.txt.');
}
