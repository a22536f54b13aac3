import { choice, id, pageQuery, text } from '../common/fields.js';
import { exportQuery } from '../runtime/exports.js';
import { exportReport, readRecords, readReport } from './reports.js';
import { REPORTS } from './rules/catalogue.js';
import { periodSchemaOf } from './schemas.js';

const LONGEST_KEY = 500;

function operationsOf([name, report]) {
  const { title, access, groupings, figures, byLeaveType } = report;
  const filters = {
    ...periodSchemaOf(report).fields,
    departmentId: id(),
    regionId: id(),
    approverId: id(),
    employeeId: id(),
    ...(byLeaveType && { leaveTypeId: id() }),
    by: choice(groupings),
  };
  const order = { sort: choice(['name', ...Object.keys(figures)]), direction: choice(['asc', 'desc']) };
  const read = (ending, summary, query, run) => ({
    method: 'GET',
    path: `/reports/${name}${ending}`,
    summary: `${title}: ${summary}`,
    access,
    query,
    run: (ctx, input) => run(ctx, name, input.query),
  });
  return [
    read('', 'totals, a chart and a page of rows', pageQuery({ ...filters, ...order }), readReport),
    read(
      '/records',
      'the records of one row',
      pageQuery({ ...filters, row: text(LONGEST_KEY).required() }),
      readRecords,
    ),
    read('/export', 'every row, as a file', exportQuery({ ...filters, ...order }), exportReport),
  ];
}

export const operations = Object.entries(REPORTS).flatMap(operationsOf);
