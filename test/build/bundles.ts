import path from 'node:path';
import { CACHE } from '../../dev/tools/paths';

export const PHONE_BUNDLES = path.join(CACHE, 'phone-bundles');
