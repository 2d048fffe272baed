import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { readRow, writeRow } from './rows';

jest.mock('./migrations', () => ({
  MIGRATIONS: [(_key, steps) => [...steps, '1 to 2'], (_key, steps) => [...steps, '2 to 3']],
}));

const stepsSchema = z.array(z.string());

it.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [4, undefined],
])('reads a row of version %i as %j', async (version, expected) => {
  await AsyncStorage.setItem('steps', JSON.stringify({ version, state: [] }));

  expect(await readRow('steps', stepsSchema)).toEqual(expected);
});

it('does not migrate a row that it wrote', async () => {
  await writeRow('steps', []);

  expect(await readRow('steps', stepsSchema)).toEqual([]);
});
