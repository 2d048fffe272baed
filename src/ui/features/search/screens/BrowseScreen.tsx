import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SEARCH_LENGTH, useSearch } from '@data/queries/search';
import { useTeams } from '@data/queries/teams';
import { SearchField } from '@ui/shared/components/SearchField';
import { BackHeader } from '@ui/shared/layout/BackHeader';
import { Screen } from '@ui/shared/layout/Screen';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';

import { ResultSections } from '../components/ResultSections';
import { TeamsByLeague } from '../components/TeamsByLeague';

const skeleton = (
  <>
    <SkeletonBlock width={48} height={14} />
    <SkeletonRows shape="list" count={8} />
  </>
);

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const teams = useTeams();
  const results = useSearch(text);
  const showsResults = text.trim().length >= MIN_SEARCH_LENGTH;
  return (
    <Screen>
      <BackHeader>
        <SearchField label={t('search.placeholder')} value={text} onChangeText={setText} autoFocus />
      </BackHeader>
      {showsResults ? (
        <QueryBoundary resource={results} skeleton={skeleton}>
          {data => <ResultSections results={data} query={text} onClear={() => setText('')} />}
        </QueryBoundary>
      ) : (
        <QueryBoundary resource={teams} skeleton={skeleton}>
          {data => <TeamsByLeague teams={data} onRefresh={teams.refresh} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
