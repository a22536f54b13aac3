// Each workbook is written by a thread of its own, so that the library holds up no request and its memory is given back.
import { on } from 'node:events';
import { PassThrough } from 'node:stream';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { chunksOf } from '../../core/database/rows.js';

const ENTRY = new URL('../sheets/workbookThread.js', import.meta.url);
// ExcelJS does not wait for its compressor, which takes 64 kB of XML between two messages. More would pile up.
const CELLS_PER_MESSAGE = 1000;

const inTurn = pLimit(3);

async function* stepsOf(sheets) {
  for (const { name, columns, batches } of sheets) {
    yield ['addSheet', { name, columns }];
    for await (const rows of batches) {
      for (const some of chunksOf(rows, Math.ceil(CELLS_PER_MESSAGE / columns.length)))
        yield ['addRows', some];
    }
  }
  yield ['finish'];
}

// This does not wait for the download, or a slow one would keep its turn. What waits for it is compressed.
async function writeTo(output, sheets) {
  const thread = new Worker(ENTRY, { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 8 } });
  const replies = on(thread, 'message');
  try {
    for await (const step of stepsOf(sheets)) {
      if (output.destroyed) return;
      thread.postMessage(step);
      const [bytes] = (await replies.next()).value;
      output.write(bytes);
    }
    output.end();
  } finally {
    await thread.terminate();
  }
}

/** Yields the bytes of an XLSX file. `sheets` are as `exportDownload` takes them. */
export async function* writeWorkbook(sheets) {
  const output = new PassThrough();
  inTurn(writeTo, output, sheets).catch((error) => output.destroy(error));
  yield* output;
}
