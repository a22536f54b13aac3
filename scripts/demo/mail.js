import { appendFile } from 'node:fs/promises';

/** The `mail` of a server that contacts nobody. Each mail goes to a file and to the terminal. */
export function createDemoMail(file) {
  async function send({ to, subject, text }) {
    const shown = `\n──── Mail to ${to.name} <${to.address}>\nSubject: ${subject}\n\n${text}`;
    await appendFile(file, shown);
    console.log(shown);
    return null;
  }
  return {
    from: { address: 'hr@example.com' },
    perMinute: Infinity,
    open: () => ({ send, close() {} }),
  };
}
