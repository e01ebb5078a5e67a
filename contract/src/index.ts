// The app's first screen loads this entry, so zod (`./schemas`) and the segmenter (`./rules`) stay out.
export * from './addresses';
export * from './categories';
export * from './choices';
export * from './durations';
export * from './hide-sources';
export * from './flags';
export * from './limits';
export * from './page-data';
export * from './palette';
export * from './phone-app';
export * from './pictures';
export * from './positions';
export * from './publication';
export * from './shown-opinion';
export * from './wording';
export type * from './schemas';
