import { prepareProject } from './support/install.js';

await prepareProject();
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
