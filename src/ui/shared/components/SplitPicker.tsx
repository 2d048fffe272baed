import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Split } from '@domain/types';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

type Props = { splits: Pick<Split, 'id' | 'name'>[]; splitId: string; onSelect: (splitId: string) => void };

export function SplitPicker({ splits, splitId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const splitName = splits.find(({ id }) => id === splitId)?.name ?? t('leagues.split.title');
  return (
    <>
      <Chip
        text={splitName}
        label={t('leagues.split.label', { name: splitName })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('leagues.split.title')}
        options={splits.map(({ id, name }) => ({ value: id, label: name }))}
        value={splitId}
        onChange={onSelect}
      />
    </>
  );
}
