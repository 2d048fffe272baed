import type { ComponentProps, ReactElement } from 'react';

import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MessageState } from '@ui/shared/states/MessageState';

type Props = ComponentProps<typeof MessageState> & { onRefresh: () => Promise<void> };

export function EmptyTab({ onRefresh, ...message }: Props): ReactElement {
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <MessageState {...message} />
    </ScreenScroll>
  );
}
