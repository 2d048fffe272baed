import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormResult } from '@domain/types';

import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { describeForm } from './standingText';

/** Recent series results, oldest first. */
export function FormStrip({ form }: { form: FormResult[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (form.length === 0) return <Text color="textMuted">–</Text>;

  return (
    <View accessible role="img" aria-label={describeForm(t, form)} style={styles.strip}>
      {form.map((result, index) => (
        <View key={index} style={[styles.result, styles[result]]}>
          <Text variant="overline" color={result} allowFontScaling={false} style={styles.letter}>
            {t(`common.form.${result}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  result: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  win: { backgroundColor: colors.winSoft },
  loss: { backgroundColor: colors.lossSoft },
  letter: { letterSpacing: 0 },
}));
