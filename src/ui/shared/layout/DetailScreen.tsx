import type { ReactElement, ReactNode } from 'react';

import { Text } from '../components/Text';
import { BackHeader } from './BackHeader';
import { Screen } from './Screen';

type Props = { title?: string; actions?: ReactNode; isHeaderHidden?: boolean; children: ReactNode };

export function DetailScreen({ title, actions, isHeaderHidden = false, children }: Props): ReactElement {
  return (
    <Screen>
      {!isHeaderHidden && (
        <BackHeader actions={actions}>
          {title !== undefined && (
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </BackHeader>
      )}
      {children}
    </Screen>
  );
}
