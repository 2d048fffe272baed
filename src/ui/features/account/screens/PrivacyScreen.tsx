import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAbout } from '@data/queries/about';
import { CardList } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';

import { TopicRow } from '../components/TopicRow';

const TOPICS = [
  { name: 'account', icon: 'account-outline' },
  { name: 'technical', icon: 'key-outline' },
  { name: 'logs', icon: 'text-box-outline' },
  { name: 'phone', icon: 'cellphone' },
  { name: 'twitch', icon: 'twitch' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: about } = useAbout();
  const operator = [about?.operatorName, about?.operatorEmail].filter(Boolean).join('\n');
  return (
    <DetailScreen title={t('privacy.title')}>
      <ScreenScroll>
        <Text variant="article">{t('privacy.summary')}</Text>
        <CardList>
          {TOPICS.map(({ name, icon }) => (
            <TopicRow
              key={name}
              icon={icon}
              title={t(`privacy.${name}.title`)}
              body={t(`privacy.${name}.body`)}
            />
          ))}
          {operator !== '' && <TopicRow icon="email-outline" title={t('account.operator')} body={operator} />}
        </CardList>
      </ScreenScroll>
    </DetailScreen>
  );
}
