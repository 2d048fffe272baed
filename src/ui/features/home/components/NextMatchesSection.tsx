import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { MatchListSection } from '@ui/shared/match/MatchListSection';
import { EmptySection } from '@ui/shared/states/EmptySection';
import { MessageState } from '@ui/shared/states/MessageState';

type Props = {
  matches: Match[];
  isPersonalised: boolean;
  canOmitMatches: boolean;
  onOpenCalendar: () => void;
};

export function NextMatchesSection({
  matches,
  isPersonalised,
  canOmitMatches,
  onOpenCalendar,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(isPersonalised ? 'home.yourNextMatches' : 'home.nextMatches');
  const action = { label: t('common.tabs.Calendar'), onPress: onOpenCalendar };
  if (matches.length > 0) {
    return <MatchListSection title={title} action={action} matches={matches} detail="league" />;
  }
  if (canOmitMatches) {
    return <EmptySection title={title} icon="calendar-blank-outline" message={t('spoilers.noneListed')} />;
  }
  return (
    <Section title={title} action={action}>
      <Card>
        <MessageState
          icon="calendar-clock-outline"
          title={t(isPersonalised ? 'home.noFavouriteMatches' : 'home.offSeason')}
          hint={t(isPersonalised ? 'home.noFavouriteMatchesHint' : 'home.offSeasonHint')}
        />
      </Card>
    </Section>
  );
}
