export * from '../text/characters';
export * from '../text/links';
export * from './changes';
export * from './common-ground';
export * from './publishing';
