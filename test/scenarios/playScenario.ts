import { MemoryCloud } from '../doubles/MemoryCloud';
import { Phone } from '../doubles/Phone';
import { commandFor, REFERENCE_FIELDS, STARTING_STEPS } from './commands';
import { QUESTIONS } from './questions';

const STEP_MS = 1000;
const LABEL_KEYS = ['id', 'credit', ...Object.keys(REFERENCE_FIELDS)];

/** Uuids that sort as the labels do, since ids settle ties in the replay. */
function idsFor(steps) {
  const labels = [
    ...new Set(steps.flatMap((step) => LABEL_KEYS.flatMap((key) => step[key] ?? []))),
  ].sort();
  const ids = new Map(
    labels.map((label, index) => [
      label,
      `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    ]),
  );
  return { idOf: (label) => ids.get(label), labelOf: (id) => labels[Number(id.slice(-12))] };
}

async function perform(phone, step, { idOf, labelOf }) {
  if (step.do in QUESTIONS) {
    const marketId = step.market && step.market !== 'all' ? idOf(step.market) : null;
    if (marketId && !phone.book.find('market', marketId)) return 'refused';
    return QUESTIONS[step.do](phone, { ...step, id: idOf(step.id), marketId }, labelOf);
  }
  switch (step.do) {
    case 'sync':
      return (await phone.sync()) === 'synced' ? 'ok' : 'refused';
    case 'restart':
      await phone.store.close();
      await phone.launch();
      return 'ok';
    case 'clock':
      phone.nowMs = new Date(step.now).getTime();
      return 'ok';
  }
  const labels = [step.id, step.credit];
  phone.newId = () => {
    const label = labels.shift();
    if (label === undefined || phone.book.stored(idOf(label)))
      throw new Error(`${JSON.stringify(step)} needs an id that no record has.`);
    return idOf(label);
  };
  return (await phone.attempt(commandFor(step, idOf))).refusal ? 'refused' : 'ok';
}

/** Plays a scenario on the app's own commands, store and sync engine. Gives one result a step. */
export async function playScenario({ now, steps }) {
  const startMs = new Date(now).getTime();
  if (Number.isNaN(startMs) || !Array.isArray(steps))
    throw new Error('A scenario needs "now" and a list of "steps".');
  const ids = idsFor([...STARTING_STEPS, ...steps]);
  const cloud = new MemoryCloud();

  const founder = await Phone.start({ cloud: cloud.connect(), nowMs: startMs - STEP_MS });
  for (const step of [...STARTING_STEPS, { do: 'sync' }]) await perform(founder, step, ids);

  const phones = new Map();
  for (const deviceId of new Set(steps.map(({ on = 'A' }) => on))) {
    phones.set(deviceId, await Phone.start({ cloud: cloud.connect(), nowMs: startMs, deviceId }));
    await phones.get(deviceId).sync();
  }

  const results = [];
  for (const step of steps) {
    results.push(await perform(phones.get(step.on ?? 'A'), step, ids));
    for (const clock of [cloud, ...phones.values()]) clock.nowMs += STEP_MS;
  }
  return results;
}
