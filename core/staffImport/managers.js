// The manager that each row names: by email, number or name, among the staff and the people of the file.
import { groupBy } from '../common/lists.js';
import { isWorking, numberKey } from '../people/rules.js';
import { quote } from './cells.js';
import { withTitles } from './fields.js';
import { personKey } from './names.js';
import { mapWithPauses } from './pauses.js';
import { describeLookalike } from './roster.js';
import { mergeValues } from './values.js';

function managerFinder(roster, claims) {
  const afterOf = (person) => person && (claims.byId.get(person.id)?.after ?? person);
  const find = (kind, key) => claims[kind].get(key)?.after ?? afterOf(roster[kind].get(key));
  let byName;

  function findByName(name) {
    byName ??= groupBy(
      [
        ...[...roster.byId.values()].map((person) => [person.fullName, afterOf(person)]),
        ...[...claims.byId.values()].map(({ fields, after }) => [fields.fullName ?? '', after]),
      ],
      ([fullName]) => personKey(fullName),
    );
    const people = [...new Set(byName.get(personKey(name) || null)?.map(([, person]) => person))];
    return people.some(isWorking) ? people.filter(isWorking) : people;
  }

  return (text) => {
    const lookalike = describeLookalike(roster, text);
    if (lookalike) return { problem: `${lookalike} Name the manager by email.` };
    const email = text.toLowerCase();
    const known =
      find('byEmail', email) ??
      find('byNumber', numberKey(text)) ??
      afterOf(roster.byImportedEmail.get(email));
    const people = known ? [known] : findByName(text);
    if (people.length === 1) return { manager: people[0] };
    return {
      problem:
        people.length === 0
          ? `Nobody in the company or in this file has the email, number or name ${quote(text)}.`
          : `${people.length} people are named ${quote(text)}. Give the manager’s email or number.`,
    };
  };
}

/** Sets each row's manager, who becomes an approver. Answers the changes to those of them who have no row. */
export async function nameManagers(ctx, rows, { roster, claims, overwrite }) {
  const findManager = managerFinder(roster, claims);
  const promotions = new Map();
  await mapWithPauses(
    ctx,
    rows.filter((row) => row.manager),
    (row) => {
      const { manager, problem } = findManager(row.manager);
      // The manager of someone who has left may be long gone too.
      if (!isWorking(row.after) && !isWorking(manager)) return;
      if (problem) {
        row.errors.push(...withTitles({ approverId: problem }));
        return;
      }
      const { taken, passedOver } = mergeValues(
        { approverId: manager.id },
        { stored: row.stored, imported: row.imported, overwrite },
      );
      Object.assign(row.given, { approverId: manager.id });
      Object.assign(row.after, taken);
      Object.assign(row.passedOver, passedOver);
      if (passedOver.approverId || !isWorking(manager) || !isWorking(row.after)) return;

      const stored = roster.byId.get(manager.id);
      // Someone who was demoted since they were named stays so.
      if (manager.role !== 'employee' || (!taken.approverId && stored.role === 'employee')) return;
      if (claims.byId.has(manager.id)) manager.role = 'approver';
      else promotions.set(stored.id, { before: stored, after: { ...stored, role: 'approver' } });
    },
  );
  return [...promotions.values()];
}
