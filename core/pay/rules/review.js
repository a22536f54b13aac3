import { groupBy } from '../../common/lists.js';
import { heldBack } from './problems.js';

export const REVIEW_GROUPS = ['unmatched', 'doubled', 'matched', 'dropped'];

/** The documents that a batch would publish, each as its entries. A person's consecutive pages are one. */
export function documentsOf(entries) {
  const documents = [];
  for (const entry of entries.filter(({ employeeId }) => employeeId)) {
    const before = documents.at(-1)?.at(-1);
    const continues = before?.employeeId === entry.employeeId && before.lastPage + 1 === entry.firstPage;
    if (continues) documents.at(-1).push(entry);
    else documents.push([entry]);
  }
  return documents;
}

/** Puts each entry in one of the review's groups. An entry that has found its person has no problem left. */
export function reviewEntries(entries) {
  const documents = groupBy(documentsOf(entries), ([{ employeeId }]) => employeeId);
  return entries.map((entry) => {
    if (!entry.employeeId) return { ...entry, group: entry.dropped ? 'dropped' : 'unmatched' };
    if (documents.get(entry.employeeId).length > 1)
      return { ...entry, ...heldBack('doubled'), group: 'doubled' };
    return { ...entry, problemCode: null, problem: null, group: 'matched' };
  });
}

/** A replacement takes the place of the documents of its own form or, where there are none, of them all. */
export function replacedBy({ formName }, current) {
  const sameForm = current.filter((other) => other.formName?.toLowerCase() === formName?.toLowerCase());
  return sameForm.length > 0 ? sameForm : current;
}
