export type TextParts = { before: string; match: string; after: string };

// Recomposing keeps a Hangul syllable one character.
function foldCharacter(character: string): string {
  return character
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** Splits `text` around the first occurrence of `query`, without regard to case or accents. */
export function splitAtMatch(text: string, query: string): TextParts {
  const characters = [...text.normalize('NFC')];
  const folded = characters.map(foldCharacter);
  const foldedQuery = [...query.trim().normalize('NFC')].map(foldCharacter);
  const start = folded.findIndex((_, index) =>
    foldedQuery.every((character, offset) => folded[index + offset] === character),
  );
  if (start === -1) return { before: text, match: '', after: '' };
  const end = start + foldedQuery.length;
  return {
    before: characters.slice(0, start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}
