export const USUAL_CACHE = 'PRAGMA cache_size = -16000';

/** For an upgrade or a restore, which come back to the same pages many times. A small shop never fills it. */
export const LARGE_CACHE = 'PRAGMA cache_size = -64000';
