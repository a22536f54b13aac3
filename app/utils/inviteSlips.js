import escapeHtml from 'escape-html';
import qrcode from 'qrcode-generator';
import { signInNameOf } from '../../core/people/rules';
import printHtml from '../services/files/printHtml';
import { showToast } from './toast';

const PIXELS_PER_MODULE = 8;

// Eight slips fit a sheet of A4 or Letter.
const SLIP_RULES = `
  @page { margin: 10mm }
  .slips { widows: 1 }
  .slip { display: inline-flex; vertical-align: top; align-items: center; gap: 2mm; box-sizing: border-box;
    width: 50%; min-height: 62mm; padding: 3mm; border: 0.2mm dashed #888; break-inside: avoid;
    font: 9pt/1.3 sans-serif; color: black; background: white; overflow-wrap: anywhere }
  .slip img { width: 36mm; height: 36mm; image-rendering: pixelated }
  .slip h2 { margin: 0; font-size: 11pt }
  .slip p { margin: 1.5mm 0 0 }`;

export function drawQrCode(text) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  return code.createDataURL(PIXELS_PER_MODULE);
}

const fact = (label, value) => `<p>${label}<br><b>${escapeHtml(value)}</b></p>`;

const slipOf = ({ link, code, companyCode, ...person }) => `<div class="slip">
  <img alt="" src="${drawQrCode(link)}">
  <div>
    <h2>${escapeHtml(person.fullName)}</h2>
    ${fact('Within 7 days, scan this or open', link.split('/activate?')[0])}
    ${fact('Company code', companyCode)}
    ${fact(person.email ? 'Email' : 'In place of an email, type', signInNameOf(person))}
    ${fact('One-time code', code)}
  </div>
</div>`;

/** Prints `[{fullName, email, employeeNumber, companyCode, code, link}]` as slips to cut apart. */
export const printSlips = (invites) =>
  printHtml(`<div class="slips">${invites.map(slipOf).join('')}</div>`, SLIP_RULES).catch((error) =>
    showToast({ tone: 'danger', title: 'Nothing was printed', message: error.message }),
  );
