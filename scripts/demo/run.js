import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { v7 as timeOrderedId } from 'uuid';
import { runServer } from '../../server/runServer.js';
import { createCompany, PASSWORD } from '../../sample/company.js';
import { ROOT } from '../support/install.js';
import { createDemoMail } from './mail.js';

const FEATURES = ['people', 'leave', 'claims', 'attendance', 'profile', 'pay'];
const COLLEAGUES = ['Priya Raman', 'Jonas Weber', 'Sofía Duarte', 'Kwame Mensah', 'Hana Sato'];

const numbered = (index) => ({
  employeeNumber: `E${101 + index}`,
  joinDate: `${2019 + (index % 5)}-0${1 + index}-01`,
});

export async function seedSampleCompany(server) {
  const { admin, hire } = await createCompany(server, { code: 'demo', currency: 'SGD' });
  const manager = await hire({ fullName: 'Mei Tan', role: 'approver', approverId: admin.id, ...numbered(0) });
  const staff = [];
  for (const [index, fullName] of ['Eli Novak', ...COLLEAGUES].entries()) {
    staff.push(await hire({ fullName, approverId: manager.id, ...numbered(index + 1) }));
  }
  const [employee, ...colleagues] = staff;
  const { today } = await admin.get('/time');
  for (const feature of FEATURES) {
    await (await import(`./${feature}.js`)).seed({ admin, manager, employee, colleagues, today, server });
  }
  return { admin, manager, employee };
}

/** The sample's password is public, so it starts afresh in its own folder and listens on loopback only. */
export async function runDemo() {
  const data = join(ROOT, 'demo-data');
  await rm(data, { recursive: true, force: true });
  let seedTime = null;
  let idsMade = 0;
  const clock = () => seedTime ?? Date.now();
  // Lists are in the order of their ids, so a back-dated record needs a back-dated id.
  const newId = () => {
    idsMade += 1;
    return timeOrderedId({ msecs: clock(), seq: idsMade });
  };
  const port = Number(process.env.PORT ?? 8080);
  const mail = createDemoMail(join(data, 'mail.txt'));
  const server = await runServer({
    data,
    host: '127.0.0.1',
    port,
    publicUrl: `http://127.0.0.1:${port}`,
    mail,
    clock,
    newId,
  });
  const setTime = (instant) => {
    seedTime = instant && new Date(instant).getTime();
  };
  const people = await seedSampleCompany({ ...server, setTime });
  setTime(null);
  await server.runDueJobs();
  mail.show();

  console.log(
    `The sample company is running at ${server.url}/app/\n\nCompany code  demo\nPassword      ${PASSWORD}`,
  );
  for (const [role, { email }] of Object.entries(people))
    console.log(`${role.replace(/^./, (first) => first.toUpperCase()).padEnd(14)}${email}`);
  console.log('\nNo mail is sent. It is shown here as you use the app, and kept in demo-data/mail.txt.');
}
