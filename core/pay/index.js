// What other features may use of pay documents.
export { listUnopened } from './deliveries.js';
export { DOCUMENTS_PUBLISHED, DOCUMENTS_WITHDRAWN } from './events.js';
