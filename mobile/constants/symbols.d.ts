import 'sf-symbols-typescript';

// A newer symbol is blank on iOS 16.4, the oldest that the app runs on, so it fails the type check.
declare module 'sf-symbols-typescript' {
  interface Overrides {
    SFSymbolsVersion: '4.2';
  }
}
