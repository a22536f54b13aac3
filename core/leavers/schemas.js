import { id, record } from '../common/fields.js';

export const handoverSchema = record({ successorId: id().required('Choose who takes over.') });
