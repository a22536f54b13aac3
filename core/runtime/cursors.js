// A list's position leaves the server with a signature, so that every list can trust the cursor it gets back.
import { invalid } from '../common/errors.js';

const SIGNATURE_LENGTH = 12;

const signed = (ctx, { path }, position) =>
  position + ctx.services.crypto.sign(`cursor ${path} ${position}`).slice(0, SIGNATURE_LENGTH);

function positionOf(ctx, operation, cursor) {
  const position = cursor.slice(0, -SIGNATURE_LENGTH);
  if (signed(ctx, operation, position) === cursor) return position;
  throw invalid({ cursor: 'Use the nextCursor of a page of this list, or leave it out.' });
}

export async function runWithCursors(ctx, operation, input) {
  const { query } = input;
  if (query.cursor) query.cursor = positionOf(ctx, operation, query.cursor);
  const body = await operation.run(ctx, input);
  return body?.nextCursor ? { ...body, nextCursor: signed(ctx, operation, body.nextCursor) } : body;
}
