/** The `lock` of a write that touches only the caller's own records. */
export const lockCaller = (ctx) => ctx.caller.id;
