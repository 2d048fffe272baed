import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 50;

type Props = { label: string; value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textMuted"
            label={t('common.clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
