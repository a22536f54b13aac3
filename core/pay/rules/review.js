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

const formOf = ({ formName, title }) => JSON.stringify([formName || '', title || '']).toLowerCase();

/** A replacement takes the place only of documents with its own form name and title. */
export const replacedBy = (what, current = []) => current.filter((other) => formOf(other) === formOf(what));
