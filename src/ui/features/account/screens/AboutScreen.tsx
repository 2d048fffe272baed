import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAbout } from '@data/queries/about';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { spacing } from '@ui/shared/theme/tokens';

import { APP_VERSION } from '../appVersion';
import { AppMark } from '../components/AppMark';
import { TopicRow } from '../components/TopicRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const feedAttribution = useAbout().data?.feedAttribution;

  return (
    <DetailScreen title={t('about.title')}>
      <ScreenScroll>
        <View style={styles.identity}>
          <AppMark size={72} />
          <Text variant="display">Laneside</Text>
          <Text color="textMuted" align="center">
            {t('about.tagline')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('about.version', { version: APP_VERSION })}
          </Text>
        </View>
        <Section variant="overline" title={t('about.credits')}>
          <CardList>
            {feedAttribution ? (
              <TopicRow icon="database-outline" title={t('about.data')} body={feedAttribution} />
            ) : null}
            <TopicRow icon="format-font" title={t('about.fonts')} body={t('about.fontsCredit')} />
            <TopicRow icon="shape-outline" title={t('about.icons')} body={t('about.iconsCredit')} />
          </CardList>
        </Section>
        <Text variant="small" color="textMuted" align="center">
          {t('about.disclaimer')}
        </Text>
      </ScreenScroll>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
