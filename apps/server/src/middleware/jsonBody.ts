import { bodyParser } from '@koa/bodyparser';

import { ApiError } from '../apiError';

export const jsonBody = bodyParser({
  enableTypes: ['json'],
  jsonLimit: '16kb',
  onError(error, { req }) {
    // The rest of a compressed body would wait on its stopped inflater, and hold up the connection's next request.
    req.unpipe().resume();
    throw 'status' in error && error.status === 413
      ? new ApiError('too_large', 'A JSON body may be 16 kB at most.')
      : new ApiError('bad_request', 'The body is not valid JSON.');
  },
});
