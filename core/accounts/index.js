// What other features may use of accounts.
export { CODE_USED, lockOut } from './credentials.js';
