import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { decodePDFRawStream, PDFDocument, PDFHexString, PDFRawStream, PDFString } from 'pdf-lib';
import { extractText, getDocumentProxy } from 'unpdf';
import yazl from 'yazl';
import { createClient } from './client.js';
import { samplePdf } from './samples.js';

export const P60 = { kind: 'tax_statement', period: '2026', spansTwoYears: true, formName: 'P60' };
export const PAY_SLIP = { kind: 'payslip', period: '2026-11' };

export const statementText = ({ fullName, employeeNumber }, pay = '41,250.00') =>
  `End of year certificate\n${fullName}\nEmployee No: ${employeeNumber}\nPay ${pay}`;

/** `files` maps a path to its bytes. A path that ends in a slash is a folder. */
export function zipOf(files) {
  const zip = new yazl.ZipFile();
  for (const [path, bytes] of Object.entries(files)) {
    if (path.endsWith('/')) zip.addEmptyDirectory(path);
    else zip.addBuffer(Buffer.from(bytes), path, { compress: false });
  }
  zip.end();
  return buffer(zip.outputStream);
}

export async function pagesOf(bytes, password) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, password });
  return (await extractText(pdf)).text;
}

const fromHex = (text) =>
  text.replace(/<([\da-f]+)>/gi, (_, hex) => Buffer.from(hex, 'hex').toString('latin1'));

/** Every decoded stream and string in a PDF, whether or not any page shows it. */
export async function everythingIn(bytes) {
  const { context } = await PDFDocument.load(bytes);
  const decode = (object) => {
    if (object instanceof PDFRawStream)
      return `${object.dict}${Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')}`;
    return object instanceof PDFString || object instanceof PDFHexString
      ? object.decodeText()
      : object.toString();
  };
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => fromHex(decode(object)).replaceAll('\0', ''))
    .join('\n');
}

export async function publishOne(admin, employee, { text = 'Net pay 3,200.00', bytes, ...what } = {}) {
  const { fileId } = await admin.upload(bytes ?? (await samplePdf(text)), 'document.pdf');
  return admin.post('/pay-documents', {
    ...(!what.kind && PAY_SLIP),
    ...what,
    employeeId: employee.id,
    fileId,
  });
}

export async function uploadAll(admin, files) {
  const fileIds = [];
  for (const [name, bytes] of Object.entries(files)) fileIds.push((await admin.upload(bytes, name)).fileId);
  return fileIds;
}

export async function settledBatch(admin, id) {
  for (;;) {
    const batch = await admin.get(`/pay-batches/${id}`);
    if (batch.status !== 'reading' && batch.status !== 'publishing') return batch;
    await setTimeout(50);
  }
}

/** Uploads `files`, by name, and answers their batch once it is read, with its `fileIds`. */
export async function readBatch(admin, files, options = {}) {
  const fileIds = await uploadAll(admin, files);
  const { id } = await admin.post('/pay-batches', { ...(!options.kind && P60), fileIds, ...options });
  return { ...(await settledBatch(admin, id)), fileIds };
}

export async function publishBatch(admin, { id }, body = {}) {
  await admin.post(`/pay-batches/${id}/publish`, body);
  const batch = await settledBatch(admin, id);
  assert.equal(batch.status, 'published', batch.problem);
  return batch;
}

export const openDocument = async (person, { id }) =>
  person.get((await person.get(`/pay-documents/${id}/link`)).url);

export const documentsOf = async (person) => (await person.get('/pay-documents')).items;

/** A company whose three employees have the numbers E12, E123 and 2026. */
export async function numberedCompany(server) {
  const company = await server.createCompany();
  const manager = await company.hire({ fullName: 'Mei Tan', role: 'approver' });
  const hire = (fullName, employeeNumber) =>
    company.hire({ fullName, employeeNumber, approverId: manager.id });
  return {
    ...company,
    manager,
    eli: await hire('Eli Novak', 'E12'),
    noor: await hire('Noor Haddad', 'E123'),
    tom: await hire('Tom Okafor', '2026'),
  };
}

/** Sets the person's password again, with `code` or one that the admin issues, and returns a client signed in by it. */
export async function resetPassword({ url, anonymous }, admin, { id, companyCode, email, password }, code) {
  const { token } = await anonymous.post('/auth/activate', {
    companyCode,
    email,
    password,
    code: code ?? (await admin.post(`/employees/${id}/invite`, { handOver: true })).inviteCode,
  });
  return createClient(url, token);
}
