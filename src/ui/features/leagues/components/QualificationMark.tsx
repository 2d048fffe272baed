import type { ReactElement } from 'react';

import type { StandingRow } from '@domain/types';
import { Icon } from '@ui/shared/components/Icon';

export type Qualification = NonNullable<StandingRow['qualification']>;

export const QUALIFICATIONS: Qualification[] = ['qualified', 'eliminated'];

export function QualificationMark({ qualification }: { qualification: Qualification }): ReactElement {
  return qualification === 'qualified' ? (
    <Icon name="check-circle" size={15} color="win" />
  ) : (
    <Icon name="close-circle-outline" size={15} color="textMuted" />
  );
}
