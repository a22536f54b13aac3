import Papa from 'papaparse';
import { decideItem, findInQueue, staffedCompany } from './company.js';

export const PROJECT = {
  key: 'project',
  label: 'Project',
  type: 'select',
  options: ['Apollo', 'Borealis'],
  required: true,
};

export const templateBody = (settings) => ({
  name: 'Travel',
  fields: [],
  receiptRequired: false,
  ...settings,
});

export const addTemplate = (admin, settings) => admin.post('/claims/templates', templateBody(settings));

export const changeTemplate = (admin, { id }, settings) =>
  admin.put(`/claims/templates/${id}`, templateBody(settings));

export const item = (amount, details) => ({ date: '2025-03-03', amount, description: 'Taxi', ...details });

export const claimBody = (template, items = [item('10.00')], values = {}) => ({
  templateId: template.id,
  values,
  items,
});

export const draftClaim = (person, ...claim) => person.post('/claims', claimBody(...claim));

export const submitClaim = async (person, ...claim) =>
  person.post(`/claims/${(await draftClaim(person, ...claim)).id}/submit`);

/** Answers the first refusal on the way to a submitted claim, or else the submission's answer. */
export async function trySubmitting(person, ...claim) {
  const draft = await person.try.post('/claims', claimBody(...claim));
  return draft.status === 201 ? person.try.post(`/claims/${draft.body.id}/submit`) : draft;
}

export async function approvedClaim({ employee, manager }, ...claim) {
  const submitted = await submitClaim(employee, ...claim);
  await decideItem(manager, submitted.id);
  return submitted;
}

/** A company with a manager, their report and one template. */
export async function claimsCompany(server, { template, ...settings } = {}) {
  const company = await staffedCompany(server, settings);
  return { ...company, template: await addTemplate(company.admin, template) };
}

/** The rows of one of an export's CSV files, by heading. */
export async function readCsv(clerk, { id }, file = 'csv') {
  const text = new TextDecoder().decode(await clerk.get(`/claims/exports/${id}/${file}`));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Approves a claim with lower `amounts`, listed by item. */
export async function approveLess(approver, claim, amounts, remark = 'Above the guideline') {
  const byId = Object.fromEntries(claim.items.map(({ id }, index) => [id, amounts[index]]));
  const { id } = await findInQueue(approver, claim);
  return approver.try.post(`/approvals/${id}/decision`, { decision: 'approved', remark, amounts: byId });
}
