import { acceptReview } from '../../src/domain/commands/acceptReview';
import * as cash from '../../src/domain/commands/cash';
import { editCollection, recordCollection } from '../../src/domain/commands/collections';
import { deleteRecord } from '../../src/domain/commands/deleteRecord';
import { refuse } from '../../src/domain/commands/Draft';
import { applyCredit, assignDue, editDue } from '../../src/domain/commands/dues';
import * as goods from '../../src/domain/commands/goods';
import * as parties from '../../src/domain/commands/parties';
import { typedFields } from '../../src/domain/records/validation';

const KINDS = {
  market: ['market', parties.addMarket, parties.editMarket],
  team: ['team', parties.addTeam, parties.editTeam],
  sr: ['sr', parties.addSr, parties.editSr],
  shop: ['shop', parties.addShop, parties.editShop],
  due: ['due', assignDue, editDue],
  collect: ['collection', recordCollection, editCollection],
  cash: ['cashReceipt', cash.addCashReceipt, cash.editCashReceipt],
  deposit: ['deposit', cash.addDeposit, cash.editDeposit],
  goods: ['goodsReceipt', goods.addGoodsReceipt, goods.editGoodsReceipt],
  return: ['return', goods.addReturn, goods.editReturn],
  transfer: ['marketTransfer', goods.addTransfer, goods.editTransfer],
};

export const REFERENCE_FIELDS = {
  market: 'marketId',
  team: 'teamId',
  sr: 'srId',
  shop: 'shopId',
  due: 'dueId',
  from: 'fromMarketId',
  to: 'toMarketId',
};
const OPTIONAL_FIELDS = [
  'owner',
  'phone',
  'address',
  'lat',
  'lng',
  'note',
  'reason',
  'reference',
  'denominations',
];
const LEFT_EMPTY = Object.fromEntries(OPTIONAL_FIELDS.map((name) => [name, null]));

/** A step's keys, read as the form of that type reads them. */
function fieldsIn(step, type, idOf) {
  const schemas = typedFields(type);
  const fields = {};
  for (const [key, typed] of Object.entries(step)) {
    const name = REFERENCE_FIELDS[key] ?? (key === 'amount' && schemas.value ? 'value' : key);
    const read = schemas[name]?.safeParse(key in REFERENCE_FIELDS ? idOf(typed) : (typed ?? ''));
    if (read) fields[name] = read.success ? read.data : refuse(read.error.issues[0].message, name);
  }
  return fields;
}

/** The app's own command for a step that changes the book. */
export const commandFor = (step, idOf) => (draft) => {
  const id = idOf(step.id);
  switch (step.do) {
    case 'credit':
      return applyCredit(idOf(step.due))(draft);
    case 'delete':
      return deleteRecord(id)(draft);
    case 'archive':
      return parties.editMarket(id, { archived: true })(draft);
    case 'accept':
      return acceptReview(id)(draft);
    case 'edit': {
      const [type, , edit] =
        Object.values(KINDS).find(([kind]) => draft.book.find(kind, id)) ?? refuse('gone');
      return edit(id, fieldsIn(step, type, idOf))(draft);
    }
  }
  if (!KINDS[step.do]) throw new Error(`There is no step "${step.do}".`);
  const [type, add] = KINDS[step.do];
  const choices = { date: draft.today, applyCredit: Boolean(step.credit), spreadExcess: false };
  return add({ ...LEFT_EMPTY, ...choices, ...fieldsIn(step, type, idOf) })(draft);
};

export const STARTING_STEPS = [
  { do: 'market', id: 'north' },
  { do: 'market', id: 'south' },
  { do: 'team', id: 't1' },
  { do: 'sr', id: 'a', team: 't1' },
  { do: 'sr', id: 'b', team: 't1' },
  { do: 'shop', id: 's1', market: 'north' },
  { do: 'shop', id: 's2', market: 'north' },
  { do: 'shop', id: 's3', market: 'south' },
].map((step) => ({ ...step, name: step.id }));
