import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_SEARCH_LENGTH, useSearch } from '@data/queries/search';
import { SearchField } from '@ui/shared/components/SearchField';
import { BackHeader } from '@ui/shared/layout/BackHeader';
import { Screen } from '@ui/shared/layout/Screen';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { spacing } from '@ui/shared/theme/tokens';

import { DirectorySkeleton } from '../components/DirectorySkeleton';
import { PlayersByTeam } from '../components/PlayersByTeam';
import { ResultSections } from '../components/ResultSections';
import { TeamsByLeague } from '../components/TeamsByLeague';

export function BrowseScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const results = useSearch(text);
  const showsResults = text.trim().length >= MIN_SEARCH_LENGTH;
  const listsPlayers = route.params?.list === 'players';
  const directory = listsPlayers ? <PlayersByTeam /> : <TeamsByLeague />;
  return (
    <Screen>
      <View style={styles.header}>
        <BackHeader>
          <SearchField
            label={t('search.placeholder')}
            value={text}
            onChangeText={setText}
            autoFocus={!listsPlayers}
          />
        </BackHeader>
      </View>
      {showsResults ? (
        <QueryBoundary resource={results} skeleton={<DirectorySkeleton />}>
          {data => <ResultSections results={data} query={text} onClear={() => setText('')} />}
        </QueryBoundary>
      ) : (
        directory
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
