export * from './accounts';
export * from './drafts';
export * from './errors';
export * from './fields';
export * from './reactions';
export * from './settings';
export * from './sources';
export * from './topics';
