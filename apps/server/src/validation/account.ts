import { createHash } from 'node:crypto';

import { parseRecoveryCode } from '@parchi/backend';

import { ApiError } from '../apiError';

/** A recovery code goes no further than this. It is random enough that a plain hash cannot be searched. */
export function accountOf(typedCode = '') {
  const { value: code, error } = parseRecoveryCode(typedCode);
  if (code === undefined) throw new ApiError('bad_request', error);
  return createHash('sha256').update(code).digest('hex');
}
