import { toInstant } from '../common/dates.js';
import { notFound } from '../common/errors.js';

const LINK_LIFE_MS = 60_000;

/** A link to `path` that needs no token. Its route has `signedLink: true`, which checks it. */
export function signLink(ctx, path) {
  const expires = ctx.now + LINK_LIFE_MS;
  const signature = ctx.services.crypto.sign(`link ${path} ${expires}`);
  return { url: `${path}?expires=${expires}&signature=${signature}`, expiresAt: toInstant(expires) };
}

export function requireSignedLink(ctx, operation, { params, query }) {
  const path = operation.path.replace(/:(\w+)/g, (_, name) => params[name]);
  const isGenuine = ctx.services.crypto.isSigned(`link ${path} ${query.expires}`, String(query.signature));
  if (!isGenuine || ctx.now > Number(query.expires)) throw notFound('link, or it has expired');
}
