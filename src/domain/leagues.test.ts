import { toggleLeagues } from './leagues';

describe('toggleLeagues', () => {
  it('adds leagues to the selection', () => {
    expect(toggleLeagues(['lec'], ['worlds', 'msi'])).toEqual(['lec', 'worlds', 'msi']);
  });

  it('removes selected leagues and keeps the others', () => {
    expect(toggleLeagues(['worlds', 'lec', 'msi'], ['worlds', 'msi'])).toEqual(['lec']);
  });
});
