import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP. `get`, `post`, `put`, `patch`, `delete` and `upload` answer the body and fail
 * on any refusal. The same calls under `try` answer `{status, body, headers}` whatever happens.
 */
export function createClient(url, token) {
  async function send(method, path, body, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }

  const attempts = {
    ...Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
        verb,
        (...call) => send(verb.toUpperCase(), ...call),
      ]),
    ),
    upload(bytes, name = 'file', path = '/files', headers = {}) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return send('POST', path, form, headers);
    },
  };

  const expectingSuccess = ([verb, attempt]) => [
    verb,
    async (...call) => {
      const { status, body } = await attempt(...call);
      assert.ok(
        status < 300,
        `${verb} ${verb === 'upload' ? call[1] : call[0]} gave ${status}: ${JSON.stringify(body)}`,
      );
      return body;
    },
  ];

  return { token, try: attempts, ...Object.fromEntries(Object.entries(attempts).map(expectingSuccess)) };
}

/** Checks a refusal's status and, where given, its code and that it names a field. Answers its error. */
export async function assertRefused(attempt, status, { code, field } = {}) {
  const answer = await attempt;
  const shown = JSON.stringify(answer.body);
  assert.equal(answer.status, status, shown);
  if (code) assert.equal(answer.body.error.code, code, shown);
  if (field) assert.ok(answer.body.error.fields?.[field], `${field} is not named in ${shown}`);
  return answer.body.error;
}

/** Every item of a paged list. */
export async function readAll(client, path) {
  const first = `${path}${path.includes('?') ? '&' : '?'}limit=200`;
  let page = await client.get(first);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.get(`${first}&cursor=${encodeURIComponent(page.nextCursor)}`);
    items.push(...page.items);
  }
  return items;
}
