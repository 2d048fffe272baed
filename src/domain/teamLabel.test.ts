import { getTeamLabel } from './teamLabel';

it.each([
  ['T1', 4, 'T1'],
  ['Dplus KIA', 4, 'Dplus KIA'],
  ['Hanwha Life Esports', 7, 'Hanwha Life Esports'],
  ['Hanwha Life Esports', 4.3, 'CODE'],
  ['Fukuoka SoftBank HAWKS gaming', 7, 'CODE'],
  ['Golden Monkeys', 4.3, 'CODE'],
  ['Kraków Griffins', 4.3, 'Kraków Griffins'],
  ['DetonatioN', 5, 'CODE'],
])('labels "%s" in lines of %d em as "%s"', (name, lineWidthEm, expected) => {
  expect(getTeamLabel({ name, code: 'CODE' }, lineWidthEm)).toBe(expected);
});

it('uses a third line where one is allowed', () => {
  expect(getTeamLabel({ name: 'Hanwha Life Esports', code: 'HLE' }, 4.3, 3)).toBe('Hanwha Life Esports');
});
