import escapeHtml from 'escape-html';
import { oneLine } from '../oneLine.js';

const asText = ({ words, url }) => (url ? `${words}:\n${url}` : words);

const asHtml = ({ words, url }) =>
  `<p>${url ? `<a href="${escapeHtml(url)}">${escapeHtml(words)}</a>` : escapeHtml(words)}</p>`;

/** Turns a letter of core/notices/letters.js into Nodemailer's message. */
export function toMessage(letter, { messageId, from, publicUrl }) {
  const paragraphs = [
    { label: `Hello ${letter.toName},` },
    { label: letter.opening },
    ...letter.links,
    { label: letter.closing },
    { label: letter.companyName },
  ].map(({ label, path }) => ({ words: oneLine(label), url: path && publicUrl + path }));
  return {
    messageId: `<${messageId}@${from.address.split('@').at(-1)}>`,
    from: { name: from.name || oneLine(letter.companyName), address: from.address },
    to: { name: oneLine(letter.toName), address: letter.to },
    subject: oneLine(letter.subject),
    // These keep out-of-office replies from coming back.
    headers: { 'Auto-Submitted': 'auto-generated', 'X-Auto-Response-Suppress': 'OOF, AutoReply' },
    text: `${paragraphs.map(asText).join('\n\n')}\n`,
    html: `<!doctype html><html lang="en"><body style="font-family: sans-serif; line-height: 1.5">${paragraphs.map(asHtml).join('')}</body></html>`,
  };
}
