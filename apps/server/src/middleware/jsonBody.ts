import { bodyParser } from '@koa/bodyparser';

import { ApiError } from '../apiError';

export const jsonBody = bodyParser({
  enableTypes: ['json'],
  jsonLimit: '16kb',
  onError(error) {
    throw 'status' in error && error.status === 413
      ? new ApiError('too_large', 'A JSON body may be 16 kB at most.')
      : new ApiError('bad_request', 'The body is not valid JSON.');
  },
});
