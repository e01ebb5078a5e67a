export * from '../text/characters';
export * from '../text/links';
export * from './common-ground';
export * from './publishing';
