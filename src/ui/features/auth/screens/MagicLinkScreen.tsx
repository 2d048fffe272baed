import { useState, type ReactElement } from 'react';

import { useStoreSelector } from '@data/store/hooks';
import { selectSession } from '@data/store/session';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { LinkConfirmation } from '../components/LinkConfirmation';
import { LinkRedemption } from '../components/LinkRedemption';

/** A link signs in, unless the session that the phone had when the link opened is still valid. */
function OpenedLink({ token }: { token: string }): ReactElement {
  const session = useStoreSelector(selectSession);
  const [initialSessionToken] = useState(session?.token);
  if (session && session.token === initialSessionToken) {
    return <LinkConfirmation token={token} email={session.user.email} />;
  }
  return <LinkRedemption token={token} />;
}

export function MagicLinkScreen({ route }: ScreenProps<'MagicLink'>): ReactElement {
  const token = route.params?.token ?? '';
  return (
    <DetailScreen>
      <ScreenScroll>
        {/* A second link that arrives on this screen starts again. */}
        <OpenedLink key={token} token={token} />
      </ScreenScroll>
    </DetailScreen>
  );
}
