// What a mail says. A letter is `{to, toName, companyName, subject, opening, links: [{label, path}], closing}`.
import { issueMailedCode } from '../accounts/index.js';
import { can } from '../common/permissions.js';
import { prepared } from '../database/prepared.js';
import { readToday } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { invitePath } from '../people/rules.js';
import { noticesOf, toNotice } from './inbox.js';
import { wantsMail } from './mailSettings.js';
import { inMessage } from './outbox.js';
import { isCompulsory } from './rules/delivery.js';
import { NOTICE_KINDS } from './rules/kinds.js';

const selectNotices = prepared((db, p) =>
  noticesOf(db, p)
    .where('notices.id', 'in', inMessage(db.selectFrom('outbox'), p).select('outbox.id'))
    .orderBy('notices.id'),
);

async function aboutNotices(ctx, mail, person) {
  const { several, isSecurity } = NOTICE_KINDS[mail.kind];
  const notices = (await selectNotices(ctx, { ...mail, today: await readToday(ctx, person) })).map(toNotice);
  if (notices.length === 0) return null;
  const isOne = notices.length === 1;
  const subject = isOne ? notices[0].title : several(notices.length);
  return {
    subject,
    opening: `${subject}.`,
    links: notices.map(({ id, title }) => ({
      label: isOne ? 'Open in Leave Claims' : title,
      path: `/app/inbox/${id}`,
    })),
    closing: isSecurity
      ? 'If you did not expect this, tell your HR admin at once.'
      : 'You can turn off mail like this in Leave Claims, in the settings of your inbox.',
  };
}

const withCode = (words) => async (ctx, mail, person) => {
  const code = await issueMailedCode(ctx, person.id, mail.kind);
  if (!code) return null;
  const companyCode = ctx.company.code;
  return {
    ...words,
    links: [{ label: 'Choose your password', path: invitePath({ companyCode, person, code }) }],
    closing: `In the phone app, use the company code ${companyCode} and the one-time code ${code}.`,
  };
};

const ACCOUNT_LETTERS = {
  invite: withCode({
    subject: 'Choose your password for Leave Claims',
    opening:
      'Your HR admin invites you to choose a password for Leave Claims, where you find your leave, claims and pay documents. The link works once, within 7 days.',
  }),
  reset: withCode({
    subject: 'Reset your password for Leave Claims',
    opening:
      'Someone asked to reset your password. The link works once, within an hour. If it was not you, do nothing: your password still works.',
  }),
  test: () => ({
    subject: 'A test from Leave Claims',
    opening: 'Your mail server delivers mail from Leave Claims.',
    links: [{ label: 'Open Leave Claims', path: '/app/' }],
    closing: 'If the link does not open the app, correct the public URL of the server.',
  }),
};

/** The letter for a mail of the outbox, or null where it cannot or should no longer be sent. */
export async function writeLetter(ctx, mail) {
  const person = await findEmployee(ctx, mail.employeeId);
  const to = mail.address ?? (can(person, 'signedIn') ? person.email : null);
  if (!to || !(isCompulsory(mail.kind) || (await wantsMail(ctx, person.id)))) return null;
  const content = await (ACCOUNT_LETTERS[mail.kind] ?? aboutNotices)(ctx, mail, person);
  return content && { ...content, to, toName: person.fullName, companyName: ctx.company.name };
}
