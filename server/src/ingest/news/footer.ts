/** What WordPress plugins and Medium write after the item's title, in the app's languages. */
const SOURCE_PHRASES = [
  'appeared first on',
  'first appeared on',
  'est apparu en premier sur',
  'se publicó primero en',
  'apareció primero en',
  'was originally published in',
];
const READ_MORE_TEXT = /^\W*(read more|continue reading|lire la suite|leer más|seguir leyendo)\W*$/i;

/** Removes the last paragraph when the blog engine added it. */
export function removeFooter(paragraphs: string[], title: string): string[] {
  const lastParagraph = paragraphs.at(-1) ?? '';
  const isFooter =
    READ_MORE_TEXT.test(lastParagraph) ||
    SOURCE_PHRASES.some(phrase => lastParagraph.includes(`${title} ${phrase} `));
  return isFooter ? paragraphs.slice(0, -1) : paragraphs;
}
