import type { ReactElement } from 'react';

import { splitAtMatch } from '@domain/textMatch';

import { Text } from '../components/Text';

/** The title of a search result, with the part that matches `query` in the accent colour. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  const { before, match, after } = splitAtMatch(text, query);
  return (
    <>
      {before}
      {match !== '' && (
        <Text variant="bodyStrong" color="primary">
          {match}
        </Text>
      )}
      {after}
    </>
  );
}
