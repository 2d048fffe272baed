import type { ReactElement } from 'react';

import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { NotFoundState } from '@ui/shared/states/NotFoundState';

export function NotFoundScreen(): ReactElement {
  return (
    <DetailScreen>
      <NotFoundState />
    </DetailScreen>
  );
}
