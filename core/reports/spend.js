// The entries and records of the spend report.
import { filterVisibleIds } from '../approvals/index.js';
import { listSpend } from '../claims/index.js';
import { fromMinor } from '../common/money.js';
import { can } from '../common/permissions.js';

async function readEntries(ctx, people, { from, to }) {
  const byId = new Map(people.map((person) => [person.id, person]));
  const items = await listSpend(ctx, [...byId.keys()], from, to);
  const reached = can(ctx.caller, 'finance')
    ? null
    : await filterVisibleIds(
        ctx,
        items.map(({ claimId }) => claimId),
      );
  return items
    .filter(({ claimId }) => reached?.has(claimId) ?? true)
    .map(({ employeeId, claimId, date, description, template, category, payable, tax }) => ({
      person: byId.get(employeeId),
      date,
      claimId,
      description,
      template,
      category,
      itemCount: 1,
      net: BigInt(payable - tax),
      tax: BigInt(tax),
      amount: BigInt(payable),
    }));
}

const toRecords = ({ company: { currency } }, entries) =>
  entries.map(({ claimId, person, template, category, date, description, tax, amount }) => ({
    claimId,
    employeeName: person.fullName,
    templateName: template.name,
    category,
    date,
    description,
    tax: fromMinor(tax, currency),
    amount: fromMinor(amount, currency),
  }));

export const spend = { readEntries, toRecords };
