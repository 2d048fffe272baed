// From the week data of Unicode CLDR 48. Hermes has no Intl.Locale, and react-native-localize no such setting.
const SUNDAY_FIRST_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** The day that starts the week in `countryCode`, as `Date.getDay` numbers it: 0 is Sunday. */
export function getFirstWeekday(countryCode: string): number {
  if (SUNDAY_FIRST_COUNTRIES.split(' ').includes(countryCode)) return 0;
  return SATURDAY_FIRST_COUNTRIES.split(' ').includes(countryCode) ? 6 : 1;
}
