// What counts as a company's set-up. Statements are watched for it, so no use case has to say that it changed.
const TABLES = [
  'companies',
  'leaveTypes',
  'holidays',
  'sites',
  'claimTemplates',
  'claimTemplateVersions',
  'approvalFlows',
  'deputies',
];

/** Of the staff, only who they are and what routes approvals. */
export const ROUTING_COLUMNS = ['fullName', 'role', 'approverId', 'active', 'documentsOnly'];

const anyOf = (names) => `"(${names.join('|')})"`;

const CHANGE = new RegExp(
  `^((insert into|delete from) ${anyOf([...TABLES, 'employees'])}|update (${anyOf(TABLES)}|"employees" .*${anyOf(ROUTING_COLUMNS)}))`,
);

export const changesSetup = (sql) => CHANGE.test(sql);
