import { localDate, localTime } from '../runtime/zone.js';
import { everyPage } from '../database/paging.js';
import { PERSON_HEADER, personCells } from '../people/rules.js';
import { dateTimeColumn, exportDownload } from '../runtime/exports.js';
import { listDeliveries, slotsOf } from './deliveries.js';
import { documentName, KINDS, taxYearLabel } from './rules/periods.js';

const COLUMNS = [
  ...PERSON_HEADER,
  'Document',
  'Period',
  'Status',
  dateTimeColumn('Published'),
  dateTimeColumn('Opened'),
  'Consent',
  'Needs paper',
  'Withdrawal reason',
];

function statusOf({ withdrawnAt, superseded, openedAt }) {
  if (withdrawnAt) return 'Withdrawn';
  if (superseded) return 'Superseded';
  return openedAt ? 'Opened' : 'Not opened';
}

/** One line for each document, and one for each person who has none that stands. Times are the company's. */
export async function exportDeliveries(ctx, { format, ...query }) {
  const what = await slotsOf(ctx, query);
  const { timezone } = ctx.company;
  const shown = (at) => at && `${localDate(timezone, Date.parse(at))} ${localTime(timezone, Date.parse(at))}`;
  const yesOrNo = (value) => (value ? 'Yes' : 'No');

  function linesOf({ consented, needsPaper, documents, ...person }) {
    const line = (document, status) => [
      ...personCells(person),
      [documentName(document), document.title].filter(Boolean).join(', '),
      taxYearLabel(document),
      status,
      shown(document.publishedAt),
      shown(document.openedAt),
      yesOrNo(consented),
      yesOrNo(needsPaper),
      document.withdrawalReason,
    ];
    const isMissing = documents.every(({ withdrawnAt, superseded }) => withdrawnAt || superseded);
    return [
      ...(isMissing ? [line(what, 'Missing')] : []),
      ...documents.map((one) => line(one, statusOf(one))),
    ];
  }

  async function* lines() {
    for await (const people of everyPage(ctx, listDeliveries, query)) yield people.flatMap(linesOf);
  }
  return exportDownload(ctx, {
    name: `${KINDS[query.kind]} delivery ${query.period}`,
    format,
    sheets: [{ name: 'Delivery', columns: COLUMNS, batches: lines() }],
  });
}
