/** `[{id, employeeId, kind}]` were published, singly or as a batch. */
export const DOCUMENTS_PUBLISHED = 'documentsPublished';

/** `[{id, employeeId, kind}]` were withdrawn, singly or as a batch. */
export const DOCUMENTS_WITHDRAWN = 'documentsWithdrawn';
