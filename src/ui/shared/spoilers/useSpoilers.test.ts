import { useState } from 'react';

import { renderDataHook } from '@testing/renderDataHook';

import { useTeamHistoryConcealment } from './useSpoilers';

function useHeadToHead() {
  const [matchId, setMatchId] = useState('first');
  return { ...useTeamHistoryConcealment(['lec'], matchId), setMatchId };
}

async function renderRevealed() {
  const app = await renderDataHook(useHeadToHead, { preferences: { spoilers: { isEnabled: true } } });
  await app.runAction(() => app.getValue().reveal());
  return app;
}

it('shows a revealed aggregate', async () => {
  expect((await renderRevealed()).getValue().isHidden).toBe(false);
});

it('hides an aggregate again when its content is replaced', async () => {
  const app = await renderRevealed();

  await app.runAction(() => app.getValue().setMatchId('second'));

  expect(app.getValue().isHidden).toBe(true);
});
