import { listSites } from '../company/sites.js';
import { sitesOf } from './rules/geofence.js';

export const listOwnSites = async (ctx) => sitesOf(ctx.caller, await listSites(ctx));
