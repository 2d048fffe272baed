import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Split } from '@domain/types';
import { Chip } from '@ui/shared/components/Chip';
import { OptionSheet } from '@ui/shared/components/OptionSheet';

type Props = { splits: Split[]; split: Split; onSelect: (splitId: string) => void };

export function SplitPicker({ splits, split, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        text={split.name}
        label={t('leagues.split.label', { name: split.name })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('leagues.split.title')}
        options={splits.map(({ id, name }) => ({ value: id, label: name }))}
        value={split.id}
        onChange={onSelect}
      />
    </>
  );
}
