import { name, record } from '../common/fields.js';

export const erasureSchema = record({ fullName: name().required() });
