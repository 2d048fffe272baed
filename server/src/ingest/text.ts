/** Longer URLs do not fit in a B-tree index entry. */
const MAX_URL_LENGTH = 2000;

/** Collapses whitespace, and removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function normalizeLine(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim()
    .normalize();
}

export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').normalize();
}

/** Null unless `url`, resolved against `baseUrl`, is an http(s) URL of a storable length. */
export function parseHttpUrl(url: string | null | undefined, baseUrl?: string): string | null {
  if (!url || !URL.canParse(url, baseUrl)) return null;
  const { protocol, href } = new URL(url, baseUrl);
  return /^https?:$/.test(protocol) && href.length <= MAX_URL_LENGTH ? href : null;
}
