import { describe, expect, it } from 'vitest';
import { emailAddressSchema } from '../../src/accounts/emailAddress.js';

describe('emailAddressSchema', () => {
  it.each([
    ['surrounding spaces', ' \tfan@example.com\u00a0\n', 'fan@example.com'],
    ['upper case', 'Fan@EXAMPLE.com', 'fan@example.com'],
    ['a plus tag', 'fan+lec@example.com', 'fan+lec@example.com'],
    ['dots and subdomains', 'first.last@mail.example.co.uk', 'first.last@mail.example.co.uk'],
    ['an apostrophe', "o'brien@example.ie", "o'brien@example.ie"],
    ['a curly apostrophe', 'o’brien@example.ie', "o'brien@example.ie"],
    ['an international domain', 'fan@BÜCHER.example', 'fan@bücher.example'],
    ['a Punycode domain', 'fan@xn--bcher-kva.example', 'fan@bücher.example'],
    ['an international top-level domain', '팬@예시.한국', '팬@예시.한국'],
    ['a decomposed accent', 'jose\u0301@example.es', 'josé@example.es'],
    ['full-width characters', 'ｆａｎ＠example。com', 'fan@example.com'],
    ['pasted invisible characters', '\u202afan@example.com\u200b', 'fan@example.com'],
    ['a domain of digits', '12345@163.com', '12345@163.com'],
  ])('accepts %s', (_case, input, expected) => {
    expect(emailAddressSchema.parse(input)).toBe(expected);
  });

  it.each([
    ['  ', 'is empty'],
    ['fan.example.com', 'has no @'],
    ['fan@@example.com', 'more than one @'],
    ['fan @example.com', 'contains a space'],
    ['fan@example.com\r\nBcc: other', 'contains a space'],
    ['fan@example,com', 'comma'],
    ['Fan <fan@example.com>', 'the address alone'],
    ['mailto:fan@example.com', 'the address alone'],
    ['@example.com', 'nothing before the @'],
    ['fan@example.com.', 'misplaced dot'],
    ['fan..name@example.com', 'misplaced dot'],
    ['fan\u0000@example.com', 'unsupported character'],
    ['fan\ud800@example.com', 'unsupported character'],
    ['fan@example', 'expected a domain'],
    ['fan@example.com/path', 'expected a domain'],
    ['fan@127.0.0.1', 'expected a domain'],
    [`${'a'.repeat(65)}@example.com`, 'too long'],
    [`fan@${'a'.repeat(400)}.com`, 'too long'],
  ])('names the cause of refusing %j', (input, cause) => {
    expect(emailAddressSchema.safeParse(input).error?.issues[0].message).toContain(cause);
  });
});
