import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentGlow } from '@ui/shared/artwork/AccentGlow';
import { Button } from '@ui/shared/components/Button';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { Screen } from '@ui/shared/layout/Screen';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

const GLOW_HEIGHT = 280;

type Props = {
  title: string;
  hint: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'isDisabled' | 'onPress'>;
  onSkip: () => void;
  children: ReactNode;
};

/** A question with Skip above it and its action at the bottom of the screen. */
export function QuestionLayout({ title, hint, action, onSkip, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.glow}>
        <AccentGlow accentColors={[colors.primary]} shape="hero" />
      </View>
      <View style={styles.header}>
        <Touchable label={t('onboarding.skip')} onPress={onSkip} style={styles.skip}>
          <Text variant="bodyStrong" color="textMuted" align="right">
            {t('onboarding.skip')}
          </Text>
        </Touchable>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{hint}</Text>
      </View>
      {children}
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button {...action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_HEIGHT, pointerEvents: 'none' },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  skip: { alignSelf: 'flex-end', justifyContent: 'center' },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
