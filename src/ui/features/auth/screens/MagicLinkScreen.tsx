import type { ReactElement } from 'react';

import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { LinkRedemption } from '../components/LinkRedemption';

export function MagicLinkScreen({ route }: ScreenProps<'MagicLink'>): ReactElement {
  const token = route.params?.token ?? '';
  return (
    <DetailScreen>
      <ScreenScroll>
        {/* A second link that arrives on this screen starts a new redemption. */}
        <LinkRedemption key={token} token={token} />
      </ScreenScroll>
    </DetailScreen>
  );
}
