import { account } from './account';
import { common } from './common';
import { entries } from './entries';
import { figures } from './figures';
import { parties } from './parties';
import { problems } from './problems';
import { reports } from './reports';

export const en = {
  ...account,
  ...common,
  ...entries,
  ...figures,
  ...parties,
  ...problems,
  ...reports,
};
