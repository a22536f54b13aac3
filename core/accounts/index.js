// What other features may use of accounts.
export { CODE_USED, lockOut, PASSWORD_CHANGED } from './credentials.js';
export { CODES_REQUESTED, issueMailedCode } from './mailedCodes.js';
