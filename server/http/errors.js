import { invalid, notFound, Refusal, tooLarge, unavailable } from '../../core/common/errors.js';
import { inMegabytes, LIMITS } from '../../core/common/limits.js';

const STORAGE_FAILURES =
  /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS|EMFILE|ENFILE|SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY))/;

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`The body is over the limit of ${inMegabytes(LIMITS.jsonBytes)}.`);
  }
  if (error.code === 'FST_ERR_BAD_URL' || error.code === 'FST_ERR_MAX_PARAM_LENGTH')
    return notFound('address');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalid({ body: 'Send valid JSON, with the header Content-Type: application/json.' });
  }
  if (STORAGE_FAILURES.test(error.code)) {
    return unavailable('The server cannot store anything right now. Nothing was saved; try again shortly.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

/** A fault's message can quote a person's data, so only its kind and its place in the code are logged. */
export function describeFault(error) {
  const { name, code, stack = '' } = error.cause ?? error;
  return {
    name,
    code,
    frames: stack
      .split('\n')
      .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
      .map((line) => line.trim()),
  };
}

export function sendError(error, request, reply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    request.log.error(
      { route: `${request.method} ${request.routeOptions.url}`, fault: describeFault(error) },
      refusal.code,
    );
  }
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  reply.removeHeader('content-disposition');
  return reply.code(refusal.status).type('application/json').send(refusal.toBody());
}
