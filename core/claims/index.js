// What other features may use of claims.
export { CLAIMS_PAID } from './events.js';
