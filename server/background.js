import { findCompanyById } from '../core/company/records.js';
import { claimBatch, findDueBatch } from '../core/pay/batchWork.js';
import { workSignal } from './pay/workSignal.js';

// Finds work that another process left or lost. This process's own is announced at once.
const LOOK_EVERY_MS = 2000;

/** Starts the work that runs beside requests, in every process. Answers the function that stops it. */
export function startBackgroundWork(application, reportFault) {
  const controller = new AbortController();
  const stopping = controller.signal;
  let working = null;
  let shouldLook = false;

  async function workWhileDue() {
    while (shouldLook && !stopping.aborted) {
      shouldLook = false;
      const due = await findDueBatch(application.reading());
      if (!due) continue;
      shouldLook = true;
      const company = await findCompanyById(application.reading(), due.companyId);
      const batch = await application.write({ company }, (ctx) => claimBatch(ctx, due.id));
      if (!batch) continue;
      const { runBatch } = await import('./pay/batchRunner.js');
      await runBatch(application, { company, batch, stopping, reportFault });
    }
  }

  function look() {
    shouldLook = true;
    working ??= workWhileDue()
      .catch(reportFault)
      .finally(() => {
        working = null;
      });
  }

  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  workSignal.on('work', look);
  look();

  return async () => {
    clearInterval(timer);
    workSignal.off('work', look);
    controller.abort();
    await working;
  };
}
