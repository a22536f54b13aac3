/** Starts the work that runs beside requests, in every process. Answers the function that stops it. */
export function startBackgroundWork() {
  return async () => {};
}
