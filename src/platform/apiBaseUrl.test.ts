import { parseApiBaseUrl } from './apiBaseUrl';

it.each([
  ['https://api.example.org', 'https://api.example.org'],
  [' https://api.example.org/ ', 'https://api.example.org'],
  ['http://127.0.0.1:3000/api/', 'http://127.0.0.1:3000/api'],
])('reads "%s" as %s', (value, expected) => {
  expect(parseApiBaseUrl(value)).toBe(expected);
});

it.each([undefined, '', 'api.example.org', 'https://', 'https://api.example.org?key=1'])(
  'refuses %p and names the variable',
  value => {
    expect(() => parseApiBaseUrl(value)).toThrow('Invalid EXPO_PUBLIC_API_BASE_URL');
  },
);
