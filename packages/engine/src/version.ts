/** Raise this whenever any input gives a different result; version.test.ts pins a digest per version. */
export const CALC_VERSION = '1.0.0';
