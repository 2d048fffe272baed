import { getCountryName } from './countryName';

it.each([
  ['DK', 'en', 'Denmark'],
  ['DK', 'fr', 'Danemark'],
  ['DK', 'es', 'Dinamarca'],
  ['KR', 'en', 'South Korea'],
  ['CN', 'en', 'China'],
  ['TW', 'en', 'Taiwan'],
  ['US', 'en', 'United States'],
  ['GB', 'en', 'United Kingdom'],
  ['DO', 'en', 'Dominican Republic'],
  ['XK', 'en', 'Kosovo'],
  ['ZZ', 'en', 'ZZ'],
])('names %s in %s "%s"', (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});
