rules_version = '2';

// What no rule allows is refused: every delete, and every write to accounts/{uid} itself, where a
// plan or a role would live. There is no catch-all deny, as it would only lengthen each refusal.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{uid} {
      allow get: if isOwner();

      match /{kind}/{id} {
        allow read: if isOwner();
        allow create, update: if isOwner() && accountExists()
          && (kind == 'sync'
            ? id == 'pulse' && isPulse(request.resource.data)
            : isRecord(request.resource.data, kind, id));
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // Another phone's token stays valid for up to an hour after the account is deleted.
      function accountExists() {
        return !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      function isRecord(d, kind, id) {
        return d.id == id && isId(id) && d.accountId == uid && d.updatedAt == request.time
          && d.createdAt is timestamp && isWhole(d.entryStamp) && d.deleted is bool
          && d.syncState == 'synced' && d.stamps is map && keepsEdits(d) && fitsKind(d, kind);
      }
    }

    // A late repeat of a first upload must not undo an edit made since.
    function keepsEdits(d) {
      return resource == null || d.stamps.keys().hasAll(resource.data.stamps.keys());
    }

    function fitsKind(d, kind) {
      return kind == 'collections' ? isCollection(d)
        : kind == 'dues' ? isDue(d)
        : kind == 'cashReceipts' ? isCashReceipt(d)
        : kind == 'deposits' ? isDeposit(d)
        : kind == 'goodsReceipts' ? isGoodsReceipt(d)
        : kind == 'returns' ? isReturn(d)
        : kind == 'marketTransfers' ? isMarketTransfer(d)
        : kind == 'shops' ? isShop(d)
        : kind == 'srs' ? isSr(d)
        : kind == 'teams' ? isTeam(d)
        : kind == 'markets' ? isMarket(d)
        : kind == 'settings' && isSettings(d);
    }

    function isSettings(d) {
      return hasOnly(d, ['currencyCode', 'currencySymbol']) && d.id == 'settings'
        && d.currencyCode in ['BDT', 'INR', 'PKR', 'NPR', 'LKR', 'USD', 'EUR', 'GBP', 'NGN', 'KES', 'PHP']
        && isName(d.currencySymbol);
    }

    function isMarket(d) {
      return hasOnly(d, ['name', 'archived']) && isName(d.name) && d.archived is bool;
    }

    function isTeam(d) {
      return hasOnly(d, ['name']) && isName(d.name);
    }

    function isSr(d) {
      return hasOnly(d, ['name', 'phone', 'teamId'])
        && isName(d.name) && isOptionalLine(d.phone) && isId(d.teamId);
    }

    function isShop(d) {
      return hasOnly(d, ['marketId', 'name', 'owner', 'phone', 'address', 'lat', 'lng'])
        && isId(d.marketId) && isName(d.name) && isOptionalLine(d.owner) && isOptionalLine(d.phone)
        && isOptionalNote(d.address) && isOptionalAngle(d.lat, 90) && isOptionalAngle(d.lng, 180);
    }

    function isDue(d) {
      return hasOnly(d, ['shopId', 'srId', 'marketId', 'amount', 'date', 'note'])
        && isId(d.shopId) && isId(d.srId) && isId(d.marketId)
        && isAmount(d.amount) && isDay(d.date) && isOptionalNote(d.note);
    }

    function isCollection(d) {
      return hasOnly(d, ['dueId', 'srId', 'shopId', 'amount', 'appliedToDue', 'toFund', 'source', 'date'])
        && isId(d.dueId) && isId(d.srId) && isId(d.shopId)
        && isAmount(d.amount) && isPortion(d.appliedToDue) && isPortion(d.toFund)
        && d.source in ['cash', 'fund'] && isDay(d.date);
    }

    function isCashReceipt(d) {
      return hasOnly(d, ['srId', 'marketId', 'amount', 'date', 'note', 'denominations'])
        && isId(d.srId) && isId(d.marketId) && isAmount(d.amount) && isDay(d.date)
        && isOptionalNote(d.note) && isOptionalCount(d.denominations);
    }

    function isDeposit(d) {
      return hasOnly(d, ['marketId', 'method', 'amount', 'reference', 'date', 'note', 'denominations'])
        && isId(d.marketId) && d.method in ['bank', 'mobile', 'cash'] && isAmount(d.amount)
        && isOptionalLine(d.reference) && isDay(d.date)
        && isOptionalNote(d.note) && isOptionalCount(d.denominations);
    }

    function isGoodsReceipt(d) {
      return hasOnly(d, ['allocationNo', 'teamId', 'marketId', 'value', 'date'])
        && isText(d.allocationNo, 120) && isId(d.teamId) && isId(d.marketId)
        && isAmount(d.value) && isDay(d.date);
    }

    function isReturn(d) {
      return hasOnly(d, ['shopId', 'srId', 'marketId', 'value', 'reason', 'date'])
        && isId(d.shopId) && isId(d.srId) && isId(d.marketId)
        && isAmount(d.value) && isOptionalNote(d.reason) && isDay(d.date);
    }

    function isMarketTransfer(d) {
      return hasOnly(d, ['fromMarketId', 'toMarketId', 'value', 'date', 'note'])
        && isId(d.fromMarketId) && isId(d.toMarketId) && d.fromMarketId != d.toMarketId
        && isAmount(d.value) && isDay(d.date) && isOptionalNote(d.note);
    }

    function isPulse(d) {
      return d.at == request.time
        && d.keys().hasOnly(['at', 'settings', 'market', 'team', 'sr', 'shop', 'due', 'collection',
          'cashReceipt', 'deposit', 'goodsReceipt', 'return', 'marketTransfer'])
        // The sum is an int only if every counter is.
        && (d.get('settings', 0) + d.get('market', 0) + d.get('team', 0) + d.get('sr', 0)
          + d.get('shop', 0) + d.get('due', 0) + d.get('collection', 0) + d.get('cashReceipt', 0)
          + d.get('deposit', 0) + d.get('goodsReceipt', 0) + d.get('return', 0)
          + d.get('marketTransfer', 0)) is int;
    }

    // A missing field needs no check of its own, as reading one fails the rule.
    function hasOnly(d, fields) {
      return d.stamps.keys().hasOnly(fields.concat(['deleted']))
        && d.keys().hasOnly(fields.concat(
          ['id', 'accountId', 'createdAt', 'updatedAt', 'entryStamp', 'deleted', 'syncState', 'stamps']));
    }

    function isId(v) { return v is string && v.matches('[A-Za-z0-9-]{1,64}'); }
    function isDay(v) { return v is string && v.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'); }
    function isWhole(v) { return v is int && v >= 0 && v <= 9007199254740991; }
    function isPortion(v) { return v is int && v >= 0 && v <= 99999999999; }
    function isAmount(v) { return isPortion(v) && v > 0; }
    function isText(v, most) { return v is string && v.size() > 0 && v.size() <= most; }
    function isName(v) { return isText(v, 60); }
    function isOptionalLine(v) { return v == null || isText(v, 120); }
    function isOptionalNote(v) { return v == null || isText(v, 500); }
    function isOptionalAngle(v, most) { return v == null || (v is number && math.abs(v) <= most); }
    function isOptionalCount(v) { return v == null || (v is map && v.size() <= 24); }
  }
}
