import { LOOPBACK, PROJECT_ID } from '../../dev/emulators/settings';
import { addTeam } from '../../src/domain/commands/parties';
import { ONE_OF_EACH } from '../support/oneOfEach';
import { TEST_PORTS } from '../support/ports';
import { admin, newAccount } from './account';

const records = Object.values(ONE_OF_EACH);

async function callWith(token) {
  const response = await fetch(
    `http://${LOOPBACK}:${TEST_PORTS.functions}/${PROJECT_ID}/us-central1/deleteAccount`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: '{"data":null}',
    },
  );
  return (await response.json()).error?.status ?? 'OK';
}

/** The emulator's tokens are unsigned, so a test can say when the password was typed. */
function signedInEarlier(token, seconds) {
  const [header, payload] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return `${header}.${Buffer.from(JSON.stringify({ ...claims, auth_time: claims.auth_time - seconds })).toString('base64url')}.`;
}

test('the data and the user go, another account stays, and no other phone writes them back', async () => {
  const [account, neighbour] = [await newAccount(records), await newAccount(records)];
  const [phone, otherPhone] = [await account.addPhone(), await account.addPhone()];
  await phone.auth.deleteAccount(account, account.password);

  await otherPhone.run(addTeam({ name: 'Written back' }));
  expect(await otherPhone.sync()).toBe('signedOut');
  expect(await account.root.listCollections()).toEqual([]);
  await expect(admin.auth.getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect([
    await neighbour.namesIn('shops'),
    (await admin.auth.getUser(neighbour.uid)).email,
  ]).toEqual([['s1'], neighbour.email]);
});

test('it can be run again', async () => {
  const phone = await (await newAccount(records)).addPhone();
  const token = await phone.clients.auth.currentUser.getIdToken();
  expect([await callWith(token), await callWith(token)]).toEqual(['OK', 'OK']);
});

test('a signed-out caller, a stale sign-in and a wrong password are refused', async () => {
  const account = await newAccount(records);
  const phone = await account.addPhone();
  expect(await callWith(null)).toBe('UNAUTHENTICATED');
  expect(
    await callWith(signedInEarlier(await phone.clients.auth.currentUser.getIdToken(), 6 * 60)),
  ).toBe('FAILED_PRECONDITION');
  await expect(phone.auth.deleteAccount(account, 'wrong')).rejects.toMatchObject({
    failure: 'wrongCredentials',
  });
  expect(await account.namesIn('shops')).toEqual(['s1']);
});
