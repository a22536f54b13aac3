// The worker process's entry. Each job gets its input and `{tell, limitGrowth}`.
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../core/common/errors.js';
import { MEGABYTE } from '../../core/common/limits.js';

const [jobsUrl] = process.argv.slice(2);
const send = promisify(process.send.bind(process));

const ceilingMegabytes = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
new Worker(new URL('./watchdog.js', import.meta.url), { workerData: ceilingMegabytes, execArgv: [] }).unref();

const tools = {
  tell: (news) => send({ news }),

  /** Growing by `megabytes` from now ends the process, and the job is refused with the words `tooHeavy`. */
  async limitGrowth(megabytes, tooHeavy) {
    Atomics.store(ceilingMegabytes, 0, process.memoryUsage.rss() / MEGABYTE + megabytes);
    await send({ tooHeavy });
  },
};

function describeFailure(error) {
  const { name, status, code, message, details, stack } = error;
  return error instanceof Refusal
    ? { refusal: [status, code, message, details] }
    : { fault: { name, code, stack } };
}

async function run({ job, input }) {
  Atomics.store(ceilingMegabytes, 0, 0);
  const jobs = await import(jobsUrl);
  return { result: await jobs[job](input, tools) };
}

process.on('message', (request) => run(request).catch(describeFailure).then(send));
process.on('uncaughtException', (error) => send(describeFailure(error)));
// pdf.js leaves promises of its own rejected after a damaged file, which the job has already reported.
process.on('unhandledRejection', () => {});
// A terminal or a service manager signals every process. The server ends this one, once it knows it is stopping.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
