import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

delete globalThis.crypto;
delete Intl.PluralRules;
delete Object.groupBy;
delete Map.groupBy;
for (const method of ['toSorted', 'toSpliced', 'toReversed']) delete Array.prototype[method];

// Without this hook the polyfill takes Jest for a debugger, and skips the native module.
globalThis.nativeCallSyncHook = () => undefined;
NativeModules.RNGetRandomValues = {
  getRandomBase64: (length) => randomBytes(length).toString('base64'),
};
