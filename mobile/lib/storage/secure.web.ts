import { storageUnder } from './plain';

/** Browsers have no keychain. This is local storage, which only this site's own pages can read. */
export const secureStorage = storageUnder('chicken-mutton-secure.');
