import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

delete globalThis.crypto;
delete Intl.PluralRules;
delete Object.groupBy;
delete Map.groupBy;
for (const method of ['toSorted', 'toSpliced', 'toReversed']) delete Array.prototype[method];

globalThis.RN$Bridgeless = true;
NativeModules.RNGetRandomValues = {
  getRandomBase64: (length) => randomBytes(length).toString('base64'),
};
