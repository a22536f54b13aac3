import { appendFile } from 'node:fs/promises';

/** The `mail` of a server that contacts nobody. Each mail goes to a file, and after `show()` to the terminal too. */
export function createDemoMail(file) {
  let isShown = false;
  async function send({ to, subject, text }) {
    const shown = `\n──── Mail to ${to.name} <${to.address}>\nSubject: ${subject}\n\n${text}`;
    await appendFile(file, shown);
    if (isShown) console.log(shown);
    return null;
  }
  return {
    from: { address: 'hr@example.com' },
    perMinute: Infinity,
    open: () => ({ send, close() {} }),
    show() {
      isShown = true;
    },
  };
}
