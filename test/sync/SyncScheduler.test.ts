import { SyncScheduler } from '../../src/services/sync/SyncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function secondsOfSyncs(results, seconds) {
  const times = [];
  const scheduler = new SyncScheduler(
    async () => results[times.push(Date.now() / 1000) - 1] ?? 'synced',
  );
  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  scheduler.stopPolling();
  await jest.advanceTimersByTimeAsync(3_600_000);
  return times;
}

test('it checks every 15 seconds until it is stopped', async () => {
  expect(await secondsOfSyncs([], 50)).toEqual([0, 15, 30, 45]);
});

test('it backs off while syncs fail, and recovers with the first that does not', async () => {
  expect(await secondsOfSyncs(Array(6).fill('unreachable'), 790)).toEqual([
    0, 15, 45, 105, 225, 465, 765, 780,
  ]);
});

test('it pauses once the session is lost', async () => {
  expect(await secondsOfSyncs(['signedOut'], 1000)).toEqual([0]);
});

test('requests made during a sync are served by one more, which retries if any of them asked', async () => {
  const sync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, 'synced')));
  const scheduler = new SyncScheduler(sync);
  void scheduler.request();
  await jest.advanceTimersByTimeAsync(10);
  for (const retryFailed of [false, true, false]) void scheduler.request({ retryFailed });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sync.mock.calls).toEqual([[false], [true]]);
});
