import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');
export const CACHE = path.join(ROOT, '.cache');
