import Constants from 'expo-constants';

/** The version that the store shows. */
export const APP_VERSION = Constants.expoConfig?.version;
