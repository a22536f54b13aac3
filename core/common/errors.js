/** A request that the product declines on purpose. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toBody() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** `fields` maps a path such as `items.0.amount` to a message; the first is also the headline. */
export const invalid = (fields, code = 'invalid') =>
  new Refusal(422, code, Object.values(fields)[0], { fields });

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to continue.');

export const forbidden = (message = 'You do not have permission to do this.') =>
  new Refusal(403, 'forbidden', message);

export const notFound = (what = 'record') => new Refusal(404, 'not_found', `There is no such ${what}.`);

export const conflict = (message, code = 'conflict') => new Refusal(409, code, message);

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const tooMany = (message, retryAfterSeconds) =>
  new Refusal(429, 'too_many_requests', message, { retryAfterSeconds });

export const unavailable = (message) => new Refusal(503, 'unavailable', message);
