import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormResult } from '@domain/types';

import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';

/** "W" or "L". The parent's accessibility label states the result. */
export function ResultBadge({ result }: { result: FormResult }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[result]]}>
      <Text variant="overline" color={result} allowFontScaling={false} style={styles.letter}>
        {t(`common.form.${result}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  win: { backgroundColor: colors.winSoft },
  loss: { backgroundColor: colors.lossSoft },
  letter: { letterSpacing: 0 },
}));
