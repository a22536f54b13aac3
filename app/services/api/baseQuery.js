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

// What an unanswered removal took away is not there to remove again.
async function remove(request) {
  const removal = JSON.stringify([request.url, request.params]);
  const wasUnanswered = unanswered.delete(removal);
  try {
    return await client(request);
  } catch (error) {
    if (error.status === 0) unanswered.set(removal, {});
    if (wasUnanswered && error.status === 404) return { data: {} };
    throw error;
  }
}

const put = ({ idempotencyKey, headers, ...request }) =>
  client({ ...request, headers: { ...headers, 'Idempotency-Key': idempotencyKey } });

const SENDERS = { POST: post, PUT: put, DELETE: remove };

export const forgetUnansweredPosts = () => unanswered.clear();

const memoryOnlyEndpoints = new Set();

export const isMemoryOnly = (endpointName) => memoryOnlyEndpoints.has(endpointName);

/** An endpoint's `query` returns a URL, or `{url, method, params, body, idempotencyKey}`. */
export default async function baseQuery(args, { signal, endpoint }, { memoryOnly } = {}) {
  const { body, method = 'GET', ...rest } = typeof args === 'string' ? { url: args } : args;
  const request = { ...rest, method, data: body, signal };
  if (memoryOnly) memoryOnlyEndpoints.add(endpoint);
  try {
    const { data } = await (SENDERS[method.toUpperCase()] ?? client)(request);
    return { data };
  } catch (error) {
    return { error: { ...error, message: error.message } };
  }
}
