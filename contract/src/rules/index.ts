export * from './characters';
export * from './common-ground';
export * from './links';
export * from './publishing';
