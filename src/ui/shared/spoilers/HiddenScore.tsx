import type { ReactElement } from 'react';

import { Text } from '../components/Text';

const PLACEHOLDER = '? – ?';

export function HiddenScore(): ReactElement {
  return (
    <Text variant="score" color="textMuted" numberOfLines={1}>
      {PLACEHOLDER}
    </Text>
  );
}
