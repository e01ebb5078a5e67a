// The web build ships with the server, so it has the package's version, not a store's.
export { version as APP_VERSION } from '../../package.json';
