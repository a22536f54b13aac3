// The order of core/, which ESLint enforces. A folder imports those on later lines freely. Of a later one on its own
// line it may import only index.js, the rules and the schemas.
import { readdirSync } from 'node:fs';

const LINES = [
  ['privacy'],
  ['reports', 'leavers', 'periods', 'staffImport', 'notices', 'home', 'audit', 'errorReports'],
  ['pay', 'claims', 'attendance', 'profile', 'leave', 'accounts'],
  ['files', 'approvals'],
  ['people'],
  ['company'],
  ['runtime'],
  ['migrations'],
  ['database'],
  ['common'],
];

const FOLDERS = LINES.flat();
const PUBLIC_PARTS = ['./index.js', './rules', './rules.js', './schemas.js'];

const unplaced = readdirSync(new URL('../../core', import.meta.url), { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !FOLDERS.includes(entry.name),
);
if (unplaced) throw new Error(`Give core/${unplaced.name} its place in scripts/support/folderOrder.js.`);

const pathOf = (name) => `./core/${name}`;

/** The zones of `import-x/no-restricted-paths`. */
export const folderZones = LINES.flatMap((line) =>
  line.flatMap((folder, place) => [
    {
      target: pathOf(folder),
      from: ['application.js', 'operations.js', ...FOLDERS.slice(0, FOLDERS.indexOf(folder))].map(pathOf),
      message: 'A lower folder emits an event instead: see docs/architecture.md.',
    },
    ...line.slice(place + 1).map((peer) => ({
      target: pathOf(folder),
      from: pathOf(peer),
      except: PUBLIC_PARTS,
      message: `Use core/${peer}/index.js.`,
    })),
  ]),
);
