import { splitAtMatch } from './textMatch';

it.each([
  ['Lisbon Ravens', 'ra', { before: 'Lisbon ', match: 'Ra', after: 'vens' }],
  ['Ráfaga', ' RA ', { before: '', match: 'Rá', after: 'faga' }],
  ['Nunez', 'núñ', { before: '', match: 'Nun', after: 'ez' }],
  ['서울 타이거즈', '타이', { before: '서울 ', match: '타이', after: '거즈' }],
  ["Xi'an Team WE", 'xian', { before: '', match: "Xi'an", after: ' Team WE' }],
  ['Sample Wolves', 'wlf', { before: 'Sample Wolves', match: '', after: '' }],
])('splits %s at %s', (text, query, expected) => {
  expect(splitAtMatch(text, query)).toEqual(expected);
});
