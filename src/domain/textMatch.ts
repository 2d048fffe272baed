export type TextParts = { before: string; match: string; after: string };

const PUNCTUATION = `'’".,!?-`;

// Recomposing keeps a Hangul syllable one character.
function foldCharacter(character: string): string {
  return character
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

function listSearchableCharacters(text: string): { folded: string; index: number }[] {
  return [...text.normalize('NFC')]
    .map((character, index) => ({ folded: foldCharacter(character), index }))
    .filter(({ folded }) => !PUNCTUATION.includes(folded));
}

/** Splits `text` around the first occurrence of `query`, without regard to case, accents or punctuation. */
export function splitAtMatch(text: string, query: string): TextParts {
  const characters = [...text.normalize('NFC')];
  const searchable = listSearchableCharacters(text);
  const queryCharacters = listSearchableCharacters(query.trim());
  const offset = searchable.findIndex((_, start) =>
    queryCharacters.every(({ folded }, index) => searchable[start + index]?.folded === folded),
  );
  const first = searchable[offset];
  const last = searchable[offset + queryCharacters.length - 1];
  if (!first || !last) return { before: text, match: '', after: '' };
  return {
    before: characters.slice(0, first.index).join(''),
    match: characters.slice(first.index, last.index + 1).join(''),
    after: characters.slice(last.index + 1).join(''),
  };
}
