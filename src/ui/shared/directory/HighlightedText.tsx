import type { ReactElement } from 'react';

import { splitAtMatch } from '@domain/textMatch';

import { Text } from '../components/Text';

type Props = { text: string; query: string; variant?: 'bodyStrong' | 'smallStrong' };

/** The text of a search result, with the part that matches `query` in the accent colour. */
export function HighlightedText({ text, query, variant = 'bodyStrong' }: Props): ReactElement {
  const { before, match, after } = splitAtMatch(text, query);
  return (
    <>
      {before}
      {match !== '' && (
        <Text variant={variant} color="primary">
          {match}
        </Text>
      )}
      {after}
    </>
  );
}
