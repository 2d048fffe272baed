import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormResult } from '@domain/types';

import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { ResultBadge } from './ResultBadge';
import { describeForm } from './standingText';

/** Recent series results, oldest first. */
export function FormStrip({ form }: { form: FormResult[] }): ReactElement {
  const { t } = useTranslation();
  if (form.length === 0) return <Text color="textMuted">–</Text>;

  return (
    <View accessible role="img" aria-label={describeForm(t, form)} style={styles.strip}>
      {form.map((result, index) => (
        <ResultBadge key={index} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: spacing.xs } });
