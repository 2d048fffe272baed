import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';

const MAX_ADDRESS_BYTES = 254;
const MAX_LOCAL_PART_BYTES = 64;
const LOCAL_PART_ATOM = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_CHARACTERS = /^[\p{L}\p{M}\p{N}.-]+$/u;
const ASCII_DOMAIN = /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;

/** Undoes what keyboards and clipboards add: full-width forms, invisible characters, curly apostrophes. */
function normalizeAddress(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’ʼ]/g, "'")
    .replaceAll('。', '.')
    .trim()
    .toLowerCase();
}

/** Returns why the address is unusable, or null. */
function findValidationError(address: string): string | null {
  const [localPart = '', domain, ...extraParts] = address.split('@');
  if (address === '') return 'the address is empty';
  if (/[<>]|^mailto:/.test(address)) return 'expected the address alone, such as name@example.com';
  if (/\s/.test(address)) return 'the address contains a space';
  if (domain === undefined) return 'the address has no @';
  if (extraParts.length > 0) return 'the address has more than one @';
  if (/[,;]/.test(address)) return 'the address contains a comma or a semicolon';
  if (localPart === '') return 'the address has nothing before the @';
  if (/^\.|\.$|\.\.|\.@|@\./.test(address)) return 'the address has a misplaced dot';
  if (!localPart.split('.').every(atom => LOCAL_PART_ATOM.test(atom))) {
    return 'the part before the @ contains an unsupported character';
  }
  const asciiDomain = DOMAIN_CHARACTERS.test(domain) ? domainToASCII(domain) : '';
  if (!ASCII_DOMAIN.test(asciiDomain)) return 'expected a domain after the @, such as example.com';
  const localPartBytes = Buffer.byteLength(localPart);
  if (localPartBytes > MAX_LOCAL_PART_BYTES || localPartBytes + 1 + asciiDomain.length > MAX_ADDRESS_BYTES) {
    return 'the address is too long';
  }
  return null;
}

/** Parses an address to its stored form: lower case, with the domain in Unicode rather than Punycode. */
export const emailAddressSchema = z
  .string()
  .max(320, 'the address is too long')
  .transform((input, context) => {
    const address = normalizeAddress(input);
    const message = findValidationError(address);
    if (message !== null) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return address.replace(/(?<=@).+/, domain => domainToUnicode(domain));
  });
