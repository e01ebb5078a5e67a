export * from '../text/characters';
export * from '../text/link-identity';
export * from '../text/links';
export * from '../text/list-items';
export * from './changes';
export * from './common-ground';
export * from './publishing';
export * from './tidy-draft';
