// What other features may use of the profile.
export { SENSITIVE_FIELD_CHANGED } from './events.js';
export { listSections } from './sections.js';
