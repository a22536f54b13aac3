// What other features may use of pay documents.
export { filterUnopened, listUnopened } from './deliveries.js';
export { DOCUMENTS_PUBLISHED, DOCUMENTS_WITHDRAWN } from './events.js';
