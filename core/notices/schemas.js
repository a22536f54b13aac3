import { choice, flag, record } from '../common/fields.js';
import { FEED_PERMISSIONS } from './rules/feeds.js';

export const preferencesSchema = record({ wantsMail: flag().required() });

export const feedSchema = record({ scope: choice(Object.keys(FEED_PERMISSIONS)).required() });
