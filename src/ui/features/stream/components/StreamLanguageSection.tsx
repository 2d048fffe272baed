import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBaseLanguage } from '@domain/streams';
import type { Stream } from '@domain/types';
import { STREAM_LANGUAGE_NAMES } from '@locales/streamLanguages';
import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { spacing } from '@ui/shared/theme/tokens';

import type { StreamChoice } from '../hooks/useStreamChoice';

function getLanguageName(t: TFunction, stream: Stream): string {
  return STREAM_LANGUAGE_NAMES[getBaseLanguage(stream) ?? ''] ?? t('stream.otherLanguage');
}

/** Renders nothing unless there is a choice. */
export function StreamLanguageSection({ choice }: { choice: StreamChoice }): ReactElement | null {
  const { t } = useTranslation();
  if (choice.streams.length < 2) return null;
  return (
    <Section title={t('stream.watchIn')}>
      <View role="radiogroup" aria-label={t('stream.watchIn')}>
        <CardList>
          {choice.streams.map(stream => (
            <StreamRow
              key={stream.channel}
              stream={stream}
              isSelected={stream === choice.rankedStreams[0]}
              onPress={() => choice.selectStream(stream)}
            />
          ))}
        </CardList>
      </View>
    </Section>
  );
}

type RowProps = { stream: Stream; isSelected: boolean; onPress: () => void };

function StreamRow({ stream, isSelected, onPress }: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = getLanguageName(t, stream);
  const details = joinDetails(stream.isOfficial && t('stream.official'), stream.channel);
  return (
    <Touchable
      role="radio"
      label={`${name}, ${details}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textMuted">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
