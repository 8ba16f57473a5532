import assert from 'node:assert/strict';
import { Random } from '../../dev/sample/Random';
import { stampKeysOf } from '../../src/domain/records/stamps';
import { MemoryCloud } from '../doubles/MemoryCloud';
import { Phone } from '../doubles/Phone';
import { commandFor, STARTING_STEPS } from '../scenarios/commands';
import { QUESTIONS } from '../scenarios/questions';
import { assertLedger } from '../support/assertLedger';
import { randomStep } from '../support/randomSteps';
import { UnreliableNetwork } from './UnreliableNetwork';

const STEP_COUNT = 160;
const DAY_MS = 86_400_000;
const same = (label) => label;

/** Three phones on one account, through bad networks, wrong clocks, kills and failing disks. */
async function simulate(seed) {
  const random = new Random(seed);
  const cloud = new MemoryCloud();
  const network = new UnreliableNetwork(cloud, random);
  const phones = await Promise.all(
    ['A', 'B', 'C'].map((deviceId) =>
      Phone.start({ deviceId, cloud: cloud.connect(network.deliver) }),
    ),
  );
  const syncAll = async () => {
    for (const phone of [...phones, ...phones])
      assert.equal(await phone.sync({ retryFailed: true }), 'synced');
  };

  for (const step of STARTING_STEPS)
    await Object.assign(phones[0], { newId: () => step.id }).run(commandFor(step, same));
  await syncAll();

  const diskFault = () =>
    network.isCalm || random.chance(0.96)
      ? undefined
      : random.pick(['fail', 'landThenFail', 'kill']);
  for (const phone of phones) {
    phone.newId = () => random.uuid();
    phone.storage.faultOnWrite = diskFault;
  }

  const saved = [];
  const enter = async (phone) => {
    const decision = await phone
      .attempt(commandFor(randomStep(phone.book, random, phone.today), same))
      .catch(() => null);
    if (decision) saved.push(...decision.records);
    else if (random.chance(0.7)) await relaunch(phone);
  };
  const events = [
    ...Array(11).fill(enter),
    // Not awaited, so that entries, kills and other phones' syncs fall in the middle of it.
    ...Array(6).fill((phone) => void phone.sync()),
    relaunch,
    (phone) => phone.store.settled(),
    (phone) => (phone.nowMs += random.pick([-400, -2, -0.01, 0.01, 2, 400]) * DAY_MS),
  ];

  network.isCalm = false;
  for (let step = 0; step < STEP_COUNT; step++) {
    const elapsedMs = random.pick([0, 1, 5000, 90_000]);
    network.pass(elapsedMs);
    for (const phone of phones) phone.nowMs += elapsedMs;
    await random.pick(events)(random.pick(phones));
    for (let turn = random.between(0, 60); turn > 0; turn--) await null;
  }

  network.calmDown();
  await new Promise((resume) => setImmediate(resume));
  for (const phone of phones) await relaunch(phone);
  await syncAll();
  assertAgreement(phones, cloud);
  for (const version of saved) assertKept(version, phones[0].book.stored(version.id));
  for (const phone of phones) await phone.store.close();
  return { savedCount: saved.length };
}

async function relaunch(phone) {
  assertLedger(phone.book);
  await phone.launch();
  assert.equal(phone.store.damage, null);
}

function assertAgreement(phones, cloud) {
  const byId = (records) =>
    new Map(
      [...records].filter(({ type }) => type !== 'settings').map((record) => [record.id, record]),
    );
  const look = ({ book }) =>
    QUESTIONS.look({ book, today: phones[0].today, pendingIds: [] }, { marketId: null }, same);
  for (const phone of phones) {
    assert.deepEqual(phone.pendingIds, []);
    assert.deepEqual(byId(phone.book.allStored()), byId(cloud.records()));
    assert.deepEqual(look(phone), look(phones[0]));
    assertLedger(phone.book);
  }
}

/** Each saved field must stand in the end, unless a later edit of that field does. */
function assertKept(saved, final) {
  assert.ok(final, `the saved ${saved.type} ${saved.id} is lost`);
  const rankOf = (stamp = []) => stamp.map((part) => String(part).padStart(16, '0')).join();
  for (const field of stampKeysOf(saved.type)) {
    const [savedRank, finalRank] = [rankOf(saved.stamps[field]), rankOf(final.stamps[field])];
    assert.ok(finalRank >= savedRank, `an earlier edit of ${field} won on ${saved.id}`);
    if (finalRank === savedRank) assert.deepEqual(final[field], saved[field]);
  }
}

export async function simulateSeeds(firstSeed, count) {
  let savedCount = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    try {
      savedCount += (await simulate(seed)).savedCount;
    } catch (cause) {
      throw new Error(
        `Seed ${seed} failed. Run it alone with: npm run simulate -- 1 ${seed}\n${cause.message}`,
        { cause },
      );
    }
  }
  return savedCount;
}
