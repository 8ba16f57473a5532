import { fieldOverrides } from '../../firestore.indexes.json';
import { RECORD_TYPES } from '../../src/domain/records/schema';
import { collectionNameOf } from '../../src/services/firebase/documents';

// The emulator answers a query whether or not its index exists.
test.each(RECORD_TYPES.map(collectionNameOf))(
  'of %s, only the field that a pull orders by is indexed',
  (name) => {
    expect(fieldOverrides.filter(({ collectionGroup }) => collectionGroup === name)).toMatchObject([
      { fieldPath: '*', indexes: [] },
      { fieldPath: 'updatedAt', indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }] },
    ]);
  },
);
