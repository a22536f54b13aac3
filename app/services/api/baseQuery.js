import newId from '../../utils/newId';
import client from './client';

const REUSE_KEY_FOR_MS = 10 * 60_000;

// Submissions that got no answer may have been stored: sent again, they carry the same key and count once.
const unanswered = new Map();

async function post({ idempotencyKey, ...request }) {
  const submission = JSON.stringify([request.url, request.params, request.data]);
  const earlier = unanswered.get(submission);
  const key = idempotencyKey ?? (earlier?.reuseUntil > Date.now() ? earlier.key : newId());
  unanswered.delete(submission);
  try {
    return await client({ ...request, headers: { 'Idempotency-Key': key } });
  } catch (error) {
    if (error.status === 0) unanswered.set(submission, { key, reuseUntil: Date.now() + REUSE_KEY_FOR_MS });
    throw error;
  }
}

export const forgetUnansweredPosts = () => unanswered.clear();

const memoryOnlyEndpoints = new Set();

export const isMemoryOnly = (endpointName) => memoryOnlyEndpoints.has(endpointName);

/** An endpoint's `query` returns a URL, or `{url, method, params, body, idempotencyKey}`. */
export default async function baseQuery(args, { signal, endpoint }, { memoryOnly } = {}) {
  const { body, method = 'GET', ...rest } = typeof args === 'string' ? { url: args } : args;
  const request = { ...rest, method, data: body, signal };
  if (memoryOnly) memoryOnlyEndpoints.add(endpoint);
  try {
    const { data } = await (method.toUpperCase() === 'POST' ? post(request) : client(request));
    return { data };
  } catch (error) {
    return { error: { ...error, message: error.message } };
  }
}
