const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const apiError = ({ message, ...details }) => Object.assign(new Error(message), details);

/** The error for an answer that is not a success: `{status, code, message, fields}`. */
function errorFromAnswer(status, body) {
  if (body?.error?.code) return apiError({ ...body.error, status });
  // A proxy answers in its own words while the server behind it is down.
  if (!status || GATEWAY_STATUSES.includes(status)) {
    return apiError({
      status: 0,
      code: 'offline',
      message: 'The server cannot be reached. Check your connection and try again.',
    });
  }
  return apiError({
    status,
    code: 'unexpected_answer',
    message: `The server gave an unexpected answer (${status}). Try again later.`,
  });
}

/** Axios errors hold the request with its token and body, so none of one is passed on. */
export function errorFromAxios(failure) {
  if (failure.code === 'ERR_CANCELED') {
    return apiError({ status: 0, code: 'cancelled', message: 'The request was cancelled.' });
  }
  if (TIMEOUT_CODES.includes(failure.code)) {
    return apiError({ status: 0, code: 'timeout', message: 'The server took too long to answer.' });
  }
  return errorFromAnswer(failure.response?.status, failure.response?.data);
}
