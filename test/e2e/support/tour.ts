import { INDICATORS } from '../../../src/domain/queries/figures';
import { adminOf } from '../../../dev/emulators/admin';
import { REPORT_NAMES } from '../../../src/domain/reports/catalogue';
import { TEST_PORTS } from '../../support/ports';
import { TestBook } from '../../support/TestBook';
import { accountWith } from './phones';

const OTHER_FORMS = ['cashReceipt', 'goodsReceipt', 'return', 'marketTransfer'];
const ROW_WITH_AMOUNT = /, .*[৳$]/;

const tabsOf = ({ t }) => ['home', 'shop', 'sr', 'cash', 'more'].map((tab) => t(`${tab}.title`));

/** The screens before a book is open, and those of an empty one. */
export async function tourNewAccount(app, visit) {
  const { t } = app;
  await app.find(t('auth.signIn')).waitFor();
  await visit('sign-in');
  for (const [name, button] of [
    ['create-account', 'auth.createAccount'],
    ['reset-password', 'auth.forgot'],
  ]) {
    await app.tap(t(button));
    await visit(name);
    await app.back();
  }

  await app.signIn(await accountWith([]));
  await app.fill({ [t('market.name')]: 'North Zone' });
  await visit('first-market');
  await app.tap(t('start.openBook'));
  await app.synced();

  const [home, shops, srs, cash, more] = tabsOf(app);
  const paths = {
    home: [home],
    shops: [shops],
    srs: [srs],
    cash: [cash],
    history: [home, t('figure.assigned')],
    collection: [home, t('due.collect')],
    report: [more, t('reports.title'), t('report.shopDue.title')],
    teams: [more, t('team.title')],
  };
  for (const [name, path] of Object.entries(paths)) {
    await app.go(...path);
    await visit(`empty-${name}`);
  }
  for (const type of ['team', 'shop', 'sr']) {
    await app.go(...paths[`${type}s`], t(`add.${type}`));
    await app.fill({ [t('field.name')]: 'Karim' });
    await app.tap(t('form.save'));
    await app.tap('Karim');
    await visit(`empty-${type}`);
  }
  for (const [name, button] of [
    ['cash-from-sr', 'kind.cashReceipt'],
    ['statement', 'statement.title'],
  ]) {
    await app.go(srs, 'Karim', t(button));
    await visit(`empty-${name}`);
  }
}

/** What shows when a first pull cannot start, two phones clash, or the session is lost. */
export async function tourTroubles(app, visit) {
  const { t, page } = app;
  const book = new TestBook([
    { do: 'due', id: 'd1', shop: 's1', sr: 'a', amount: '500' },
    { do: 'collect', id: 'c1', due: 'd1', amount: '300' },
  ]);
  book.apply([
    { ...book.stored('c1'), id: 'c2' },
    { ...book.stored('s1'), name: 'Karim Pharmacy', deleted: true },
    { ...book.stored('a'), name: 'Rafiq' },
  ]);
  const account = await accountWith(book.allStored());

  await page.route(
    ({ port }) => Number(port) === TEST_PORTS.firestore,
    (route) => route.abort(),
  );
  await app.signIn(account);
  await app.find(t('common.retry')).waitFor();
  await visit('joining-offline');
  await page.unrouteAll();
  await page.reload();
  await app.tap(t('review.title'));
  await visit('review');

  await adminOf(TEST_PORTS).auth.updateUser(account.uid, { disabled: true });
  await page.reload();
  await app.find(t('auth.signIn')).waitFor();
  await visit('session-lost');
  await app.tap(t('auth.signIn'));
  await visit('sign-in-again');
}

/** Opens every screen of a book that has entries of each kind, and calls `visit` on each. */
export async function tourBook(app, visit) {
  const { t, page } = app;
  const [home, shops, srs, cash, more] = tabsOf(app);
  const peek = async (name, button) => {
    await app.tap(button);
    await visit(name);
    await ((await app.dialog.isVisible())
      ? app.answer(
          new RegExp(['close', 'cancel', 'ok'].map((key) => `^${t(`common.${key}`)}$`).join('|')),
        )
      : app.back());
  };
  const discard = async () => {
    await app.back();
    await app.answer(t('form.discard'));
  };

  await app.go(home);
  await visit('home');
  await peek('market-switcher', t('kind.market'));
  await app
    .find(t('home.latest'), 'heading')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await visit('home-below');
  for (const type of OTHER_FORMS) await peek(`form-${type}`, new RegExp(`^${t(`kind.${type}`)}$`));
  await app.tap(t('period.all'), 'radio');
  await visit('home-all-time');
  for (const tile of INDICATORS) await peek(`history-${tile}`, t(`figure.${tile}`));
  await app.tap(t('period.day'), 'radio');

  await app.go(shops);
  await visit('shops');
  await app.tap(ROW_WITH_AMOUNT);
  await visit('shop');
  await peek('form-shop', t('edit.shop'));
  await app.tap(t('statement.title'));
  await app.choose(t('filter.dates'), t('dates.allTime'));
  await visit('statement');
  await app.back();
  await app.tap(t('add.due'));
  await visit('form-due');
  await peek('shop-picker', t('kind.shop'));
  await app.back();
  await app.tap(t('due.collect'));
  await app.fill({ [t('field.amount')]: '16500' });
  await visit('form-collection');
  await discard();
  await app.tap(ROW_WITH_AMOUNT);
  await visit('entry-due');
  await peek('delete-dialog', t('common.delete'));

  await app.go(srs);
  await visit('srs');
  await app.tap(ROW_WITH_AMOUNT);
  await visit('sr');
  await peek('form-sr', t('edit.sr'));
  await app.tap(t('settle.open'));
  await app.tap(ROW_WITH_AMOUNT, 'checkbox');
  await visit('settle');
  await discard();
  await app.tap(t('partyList.collection.title'), 'radio');
  await peek('entry-collection', ROW_WITH_AMOUNT);

  await app.go(cash);
  await visit('cash');
  await peek('entry-deposit', /, −[৳$]/);
  await app.tap(t('kind.deposit'));
  await visit('form-deposit');
  await app.back();
  await app.tap(t('counter.open'));
  await app.tap(t('common.clear'));
  await page.getByRole('textbox').nth(0).fill('3');
  await page.getByRole('textbox').nth(3).fill('4');
  await visit('counter');
  await app.back();

  await app.go(more);
  await visit('more');
  for (const [area, detail] of [
    ['market', 'form-market'],
    ['team', 'team'],
  ]) {
    await app.go(more, t(`${area}.title`));
    await visit(`${area}s`);
    await peek(detail, ROW_WITH_AMOUNT);
  }
  await peek('form-team', t('add.team'));
  await app.go(more, t('settings.title'));
  await visit('settings');
  await peek('delete-account', t('deletion.title'));
  await app.go(more, t('reports.title'));
  await visit('reports');
  for (const name of REPORT_NAMES) await peek(`report-${name}`, t(`report.${name}.title`));
}
