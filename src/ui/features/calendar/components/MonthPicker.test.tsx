import { screen } from '@testing-library/react-native';
import { getCountry } from 'react-native-localize';

import { buildMatch, buildTeam } from '@testing/builders';
import { findListedCodes, renderCalendar } from '@testing/calendar';
import { pressControl } from '@testing/userActions';

const matches = [
  buildMatch({ startTime: '2027-01-23T19:00:00Z' }),
  buildMatch({
    id: 'match-2',
    startTime: '2027-02-02T08:00:00Z',
    teamA: buildTeam({ id: 'owls', code: 'OWL' }),
  }),
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

it('picks a day of another month', async () => {
  await renderCalendar(matches);
  await pressControl('Pick a date');
  await pressControl('Next month');

  await pressControl('Tuesday 2 February', 'radio');

  expect(await findListedCodes()).toEqual(['OWL']);
});

it("names the picker's months and days in the app's language", async () => {
  await renderCalendar(matches, { preferences: { language: 'fr' } });

  await pressControl('Choisir une date');

  expect(await screen.findByText('Janvier 2027')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Aujourd’hui, samedi 23 janvier' })).toBeChecked();
});

it.each([
  ['FR', 'Mon Tue Wed Thu Fri Sat Sun'],
  ['US', 'Sun Mon Tue Wed Thu Fri Sat'],
  ['EG', 'Sat Sun Mon Tue Wed Thu Fri'],
])("orders the picker's week in %s as %s", async (countryCode, expected) => {
  jest.mocked(getCountry).mockReturnValue(countryCode);
  await renderCalendar(matches);

  await pressControl('Pick a date');

  const weekdays = screen
    .getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { includeHiddenElements: true })
    .slice(-7);
  expect(weekdays.map(weekday => weekday.props.children).join(' ')).toBe(expected);
});
