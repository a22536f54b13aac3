/** Each cause of undelivered mail, and what to do about it. */
export default {
  unreachable: {
    title: 'The mail server could not be reached',
    message: 'Check the host and the port in the SMTP URL.',
  },
  timed_out: {
    title: 'The mail server did not answer',
    message: 'Check the firewall. Port 465 needs an SMTP URL that starts with smtps.',
  },
  not_secure: {
    title: 'The connection could not be secured',
    message: 'The mail server must offer TLS, with a certificate that this server trusts.',
  },
  sign_in_refused: {
    title: 'The mail server refused the sign-in',
    message: 'Check the user and the password in the SMTP URL.',
  },
  sender_refused: {
    title: 'The mail server refused the sender',
    message: 'Use a sender address that this account may send from.',
  },
  recipient_refused: {
    title: 'The address was refused',
    message: 'Check the email in the person’s record, and that the mail server relays to it.',
  },
  message_refused: { title: 'The mail was refused', message: 'The mail server’s own log says why.' },
  deferred: {
    title: 'The mail server put it off',
    message: 'It may be busy, or the mailbox full. If this goes on, lower the mail rate.',
  },
  expired: {
    title: 'The mail waited too long',
    message: 'The server was stopped, or its mail was off or held up.',
  },
};
