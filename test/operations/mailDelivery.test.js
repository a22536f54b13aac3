import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { DAY_MS, SECOND_MS } from '../../core/common/dates.js';
import { CLI, createCompanyWithCli, runCli, serveWithCli, spawnServer } from '../../sample/cli.js';
import { createClient } from '../../sample/client.js';
import { companyOf, decideItem } from '../../sample/company.js';
import { eventually } from '../../sample/eventually.js';
import { assertHas } from '../../sample/leave.js';
import { linksIn, mailFlags, startMailServer } from '../../sample/mailServer.js';
import { askToChange, MANAGER, setProfileFlow } from '../../sample/profile.js';
import { createStorage, DATABASES } from '../../sample/storage.js';
import { startMailingServer } from '../support/mail.js';

const START = Date.parse('2027-02-01T06:00:00Z');

async function openScene(test, database, options) {
  const server = await startMailingServer(database, options);
  test.after(server.stop);
  await server.setTime(START);
  const { admin, code } = await server.createCompany();
  return {
    server,
    admin,
    code,
    invite: (name) =>
      admin.post('/employees', { fullName: name, email: `${name}@example.com`, role: 'employee' }),
    failures: async () => (await admin.get('/mail')).failures,
    async mailAt(seconds) {
      await server.setTime(START + seconds * SECOND_MS);
      return server.takeMail();
    },
  };
}

for (const database of DATABASES) {
  describe(`the outbox (${database})`, () => {
    it('tries again with backoff, across a restart, under the same Message-ID', async (test) => {
      const { server, code, invite, failures, mailAt } = await openScene(test, database);
      server.mail.behaviour = { refuseMessage: 451 };
      await invite('noor');
      const tries = [];
      for (const seconds of [0, 14, 15, 44, 45]) tries.push(await mailAt(seconds));
      assert.deepEqual(
        tries.map(({ length }) => length),
        [1, 0, 1, 0, 1],
      );
      assertHas((await failures())[0], {
        cause: 'deferred',
        retrying: 1,
        givenUp: 0,
        latestRecipients: ['noor'],
      });

      await server.restart();
      server.mail.behaviour = {};
      const [[first], [last]] = [tries[0], await mailAt(105)];
      assert.equal(last.messageId, first.messageId);
      assert.deepEqual([await failures(), await mailAt(4000)], [[], []]);
      // A mail app may show only the first of two mails with one Message-ID.
      const { searchParams } = new URL(linksIn(first)[0]);
      await server.anonymous.post('/auth/activate', {
        ...Object.fromEntries(searchParams),
        companyCode: code,
        password: 'a good password',
      });
    });

    it('gives up at once on a final refusal, and after three days on others', async (test) => {
      const { server, invite, failures, mailAt } = await openScene(test, database);
      for (const [name, refuseRecipient] of [
        ['gone', 550],
        ['full', 452],
      ]) {
        server.mail.behaviour = { refuseRecipient };
        await invite(name);
        await mailAt(0);
      }
      server.mail.behaviour = {};
      assert.deepEqual(await mailAt((3 * DAY_MS) / SECOND_MS + 1), []);
      assert.deepEqual(
        (await failures()).map(({ cause, retrying, givenUp }) => [cause, retrying, givenUp]),
        [
          ['deferred', 0, 1],
          ['recipient_refused', 0, 1],
        ],
      );
    });

    it('keeps to its rate across a restart, and sends a reset ahead of a crowd', async (test) => {
      const { server, admin, code, invite, mailAt } = await openScene(test, database, { perMinute: 2 });
      for (const name of ['a', 'b', 'c']) await invite(name);
      assert.equal((await mailAt(0)).length, 2);
      await server.restart();
      assert.deepEqual([(await mailAt(59)).length, (await mailAt(60)).length], [0, 1]);

      await admin.post('/employees/invites/mail', { replaceOpenCodes: true });
      assert.equal((await mailAt(60)).length, 1);
      await server.anonymous.post('/auth/forgot', { companyCode: code, email: admin.email });
      await mailAt(61);
      assert.deepEqual((await mailAt(120))[0].recipients, [admin.email]);
    });

    it('loses no notice when two processes are killed in turn, and repeats a mail as it was', async (test) => {
      const [storage, mail] = [await createStorage(database), await startMailServer()];
      const serve = () => serveWithCli(storage, ...mailFlags(mail.url), '--mail-rate', '1000');
      const servers = [await serve(), await serve()];
      test.after(async () => {
        await Promise.all(servers.map(({ stop }) => stop()));
        await Promise.all([storage.remove(), mail.stop()]);
      });
      const admin = await createCompanyWithCli(storage, servers[0].url);
      const { manager, employee } = await companyOf(servers[0].url, admin).hireTeam();
      await setProfileFlow(admin, MANAGER);
      const on = (index, person) => createClient(servers[index].url, person.token);
      const isEmpty = async () => assert.equal((await on(0, admin).get('/mail')).waiting, 0);
      await eventually(isEmpty);

      mail.received.length = 0;
      mail.behaviour = { hang: true };
      for (let count = 0; count < 6; count += 1) {
        const change = await askToChange(on(count % 2, employee), { address: `${count} Quay Street` });
        await mail.waitFor(manager.email, /waiting/);
        await decideItem(on(1 - (count % 2), manager), change.id);
      }
      const [unanswered] = mail.received.splice(0);
      for (const { stop } of servers) await stop('SIGKILL');
      mail.behaviour = {};
      for (const index of servers.keys()) servers[index] = await serve();
      await eventually(isEmpty);

      assert.equal(
        mail.received.find(({ messageId }) => messageId === unanswered.messageId).text,
        unanswered.text,
      );
      for (const person of [manager, employee]) {
        const { items } = await on(1, person).get('/notifications');
        const mailedIds = mail
          .to(person.email)
          .flatMap(linksIn)
          .map((link) => link.split('/').at(-1));
        assert.equal(items.length, 6);
        assert.deepEqual(mailedIds.sort(), items.map(({ id }) => id).sort());
      }
    });
  });
}

describe('a mail server in trouble', () => {
  it('holds up neither requests nor a stop when it hangs', async (test) => {
    const { server, invite, failures, mailAt } = await openScene(test, 'sqlite');
    Object.assign(server.smtp, { patienceMs: DAY_MS });
    server.mail.behaviour = { hang: true };
    await invite('noor');
    await server.mail.waitFor('noor@example.com', /password/);
    await invite('ivo');
    server.smtp.patienceMs = 300;
    await server.restart();
    await mailAt(0);
    assertHas((await failures())[0], { cause: 'timed_out', retrying: 1 });

    server.smtp.patienceMs = undefined;
    server.mail.behaviour = {};
    assert.equal((await mailAt(30)).length, 2);
  });

  it('is named by the test when nothing listens', async (test) => {
    const { server, admin, mailAt } = await openScene(test, 'sqlite');
    await server.mail.stop();
    await admin.post('/mail/test');
    await mailAt(0);
    assert.deepEqual((await admin.get('/mail')).test, { status: 'failed', cause: 'unreachable' });
  });
});

describe('a mail server that wants a password', { concurrency: 2 }, () => {
  const PASSWORD = 'p@ss/word#1';

  /** Sends the test mail from a real `serve`, and returns its cause of failure and what the mail server saw. */
  async function tryServer(
    test,
    { offersTls = true, secure = false, isTrusted = true, password = PASSWORD },
  ) {
    const storage = await createStorage('sqlite');
    mkdirSync(storage.data, { recursive: true });
    const [key, cert] = ['key.pem', 'cert.pem'].map((name) => join(storage.data, name));
    const request =
      'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'ignore' });
    const tls = offersTls && { secure, key: readFileSync(key), cert: readFileSync(cert) };
    const mail = await startMailServer({ password: PASSWORD, ...tls });
    const url = `smtp${secure ? 's' : ''}://hr%40example.com:${encodeURIComponent(password)}@127.0.0.1:${mail.port}`;
    const server = await spawnServer(
      process.execPath,
      [CLI, 'serve', '--port', '0', ...storage.flags, ...mailFlags(url).slice(2)],
      {
        env: { ...process.env, LEAVE_CLAIMS_SMTP_URL: url, ...(isTrusted && { NODE_EXTRA_CA_CERTS: cert }) },
      },
    );
    test.after(() => server.stop().then(() => Promise.all([storage.remove(), mail.stop()])));
    const admin = await createCompanyWithCli(storage, server.url);
    await admin.post('/mail/test');
    await eventually(async () => assert.equal((await admin.get('/mail')).waiting, 0));
    return {
      cause: (await admin.get('/mail')).test.cause,
      signIns: mail.signIns,
      received: mail.received.length,
    };
  }

  const DELIVERED = { cause: null, signIns: [{ secure: true }], received: 1 };
  const WITHHELD = { cause: 'not_secure', signIns: [], received: 0 };
  for (const [title, settings, expected] of [
    ['gets it after STARTTLS', {}, DELIVERED],
    ['gets it over TLS from the start', { secure: true }, DELIVERED],
    ['never gets it without TLS', { offersTls: false }, WITHHELD],
    ['never gets it with an untrusted certificate', { isTrusted: false }, WITHHELD],
    ['refuses a wrong one', { password: 'wrong' }, { ...DELIVERED, cause: 'sign_in_refused', received: 0 }],
  ]) {
    it(title, async (test) => assert.deepEqual(await tryServer(test, settings), expected));
  }
});

it('refuses mail options that cannot work, without printing the password', async (test) => {
  const storage = await createStorage('sqlite');
  const mail = await startMailServer();
  test.after(() => Promise.all([storage.remove(), mail.stop()]));
  const url = `smtp://hr:hunter2@127.0.0.1:${mail.port}`;
  for (const [flags, named] of [
    [mailFlags(`${url}?ignoreTLS=true`), /--smtp-url/],
    [mailFlags(url).slice(0, 2), /--mail-from/],
    [mailFlags(url).slice(0, 4), /--public-url/],
  ]) {
    const { exitCode, stderr } = await runCli('serve', '--port', '0', ...storage.flags, ...flags);
    assert.equal(exitCode, 1);
    assert.match(stderr, named);
    assert.doesNotMatch(stderr, /hunter2/);
  }
});
