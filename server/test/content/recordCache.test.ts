import { expect, it, vi } from 'vitest';
import { createRecordCache } from '../../src/content/recordCache.js';

function createFixture() {
  const state = { time: 0, score: 0, announceChange: () => {} };
  const listRecords = vi.fn(async ids =>
    ids
      .filter(id => id !== 'unknown')
      .toSorted()
      .map(id => ({ id, score: state.score })),
  );
  const pubSub = { subscribe: (_topic, listener) => (state.announceChange = listener), onReconnect: vi.fn() };
  const clock = { now: () => new Date(state.time) };
  return {
    state,
    listRecords,
    loadRecords: createRecordCache({ pubSub, clock }, listRecords, record => record.id),
  };
}

it('returns the records that exist, in the order of their ids', async () => {
  const { loadRecords } = createFixture();

  expect(await loadRecords(['b', 'unknown', 'a'])).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

it('reads only the records that it lacks', async () => {
  const { loadRecords, listRecords } = createFixture();
  await loadRecords(['a']);

  await loadRecords(['a', 'b']);

  expect(listRecords).toHaveBeenLastCalledWith(['b']);
});

it('reads a record again after 30 s', async () => {
  const { loadRecords, state } = createFixture();
  await loadRecords(['a']);

  Object.assign(state, { score: 1, time: 30_000 });

  expect(await loadRecords(['a'])).toEqual([{ id: 'a', score: 1 }]);
});

it('does not keep a record whose read began before a content change', async () => {
  const { loadRecords, state } = createFixture();
  const earlierLoad = loadRecords(['a']);
  state.score = 1;
  state.announceChange();
  await earlierLoad;

  expect(await loadRecords(['a'])).toEqual([{ id: 'a', score: 1 }]);
});

it('reads a record once for concurrent requests', async () => {
  const { loadRecords, listRecords } = createFixture();

  await Promise.all([loadRecords(['a']), loadRecords(['a'])]);

  expect(listRecords.mock.calls).toEqual([[['a']]]);
});

it('does not keep a failure', async () => {
  const { loadRecords, listRecords } = createFixture();
  listRecords.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(loadRecords(['a'])).rejects.toThrow('Connection lost');

  expect(await loadRecords(['a'])).toEqual([{ id: 'a', score: 0 }]);
});
