import type { en } from '../en';
import { account } from './account';
import { common } from './common';
import { entries } from './entries';
import { figures } from './figures';
import { parties } from './parties';
import { problems } from './problems';
import { reports } from './reports';

/** Model-written, and not yet read by a Bangla speaker. */
export const bn: typeof en = {
  ...account,
  ...common,
  ...entries,
  ...figures,
  ...parties,
  ...problems,
  ...reports,
};
