// What other features may use of claims.
export { CLAIMS_PAID, PAYMENTS_UNDONE } from './events.js';
export { listSpend } from './spend.js';
