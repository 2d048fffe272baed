import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTargetId, getTargetName, type FavouriteTarget } from '@domain/followChanges';
import { getFavouriteScope } from '@domain/matchScope';
import type { FavouriteKind } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { CardList } from '@ui/shared/components/Card';
import { OmittedMatchesNote } from '@ui/shared/spoilers/OmittedMatchesNote';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { spacing } from '@ui/shared/theme/tokens';

import { FavouriteRow } from './FavouriteRow';

const EMPTY_ICONS = {
  team: 'shield-star-outline',
  league: 'trophy-outline',
  player: 'account-star-outline',
} as const;

export function FavouriteList({
  kind,
  favourites,
}: {
  kind: FavouriteKind;
  favourites: FavouriteTarget[];
}): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const nextMatches = favourites.flatMap(favourite =>
    favourite.kind === 'team' ? (favourite.nextMatch ?? []) : [],
  );
  const { omittedMatches } = useMatchListing(nextMatches, getFavouriteScope(favourites));
  const openListByKind = {
    team: () => navigation.navigate('Search'),
    league: () => navigation.navigate('Tabs', { screen: 'Leagues' }),
    player: () => navigation.navigate('Search', { list: 'players' }),
  };
  const addAction = { label: t(`favourites.add.${kind}`), onPress: openListByKind[kind] };

  if (favourites.length === 0) {
    return (
      <MessageState
        icon={EMPTY_ICONS[kind]}
        title={t(`favourites.emptyTitle.${kind}`)}
        hint={t(`favourites.emptyHint.${kind}`)}
        action={addAction}
      />
    );
  }

  // Sorting by name returns a row to its index after Undo, and keeps it there when the server confirms it.
  const { compare } = new Intl.Collator(i18n.language);
  const sorted = [...favourites].sort((first, second) =>
    compare(getTargetName(first), getTargetName(second)),
  );
  return (
    <View style={styles.list}>
      <CardList>
        {sorted.map(favourite => (
          <FavouriteRow key={getTargetId(favourite)} favourite={favourite} />
        ))}
      </CardList>
      {kind === 'team' && <OmittedMatchesNote homeLeagueIds={[]} omittedMatches={omittedMatches} />}
      <Button variant="secondary" icon="plus" {...addAction} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
