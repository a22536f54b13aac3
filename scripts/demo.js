import { prepareProject } from './support/install.js';

await prepareProject();
const { runDemo } = await import('./demo/run.js');
await runDemo();
