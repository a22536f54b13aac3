import { testForms } from '../support/forms.js';
import { test } from '../support/leave.js';

test.use({ sendsMail: true });

testForms({
  'forgot password': ({ code, employee: { email } }, server) => ({
    path: 'forgot-password',
    type: { 'Company code': code, Email: email },
    submit: 'Mail me a link',
    stored: () => server.mail.waitFor(email, /Reset your password/),
    is: { recipients: [email] },
  }),
});
