export * from './characters';
export * from './links';
export * from './publishing';
