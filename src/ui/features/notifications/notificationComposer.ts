import type { TFunction } from 'i18next';

import type { NotificationComposer } from '@data/notifications/notifier';
import { getLosingSide } from '@domain/matchPhase';
import { concealMatch, isNewsHidden, type ShownMatch, type SpoilerSettings } from '@domain/spoilers';
import type { Match, NewsItem, PlayerWithTeam, PushMessage } from '@domain/types';
import type { LocalNotification } from '@platform/pushChannel';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { describeStage, getMatchTitle, getTeamText } from '@ui/shared/match/matchText';
import type { TimeFormatter } from '@ui/shared/time/timeFormatter';

type Content = Omit<LocalNotification, 'id'>;
type MatchEvent = Extract<PushMessage, { match: Match }>['type'];

const MAX_SUMMARY_LINE_COUNT = 5;

interface ComposerOptions {
  t: TFunction;
  formatter: TimeFormatter;
  spoilers: SpoilerSettings;
}

export function createNotificationComposer({
  t,
  formatter,
  spoilers,
}: ComposerOptions): NotificationComposer {
  function describeResult(match: ShownMatch): string {
    const losingSide = getLosingSide(match);
    if (match.isScoreHidden || losingSide === null) return t('notifications.text.finished');
    const team = getTeamText(t, match, losingSide === 'A' ? match.teamB : match.teamA, 'name');
    if (match.isForfeit) return t('notifications.text.wonByForfeit', { team });
    const score = `${Math.max(match.scoreA, match.scoreB)}–${Math.min(match.scoreA, match.scoreB)}`;
    return t('notifications.text.won', { team, score });
  }

  // The time is absolute, because a scheduled notification is written long before it is shown.
  function describeStart(match: ShownMatch): string {
    if (match.status === 'live') return t('notifications.text.live');
    const time = formatter.formatTime(match.startTime);
    return t(match.isUpNext ? 'notifications.text.upNext' : 'notifications.text.startsAt', { time });
  }

  function composeMatch(event: MatchEvent, fullMatch: Match): Content {
    const match = concealMatch(spoilers, fullMatch);
    const outcomes = {
      'match-start': describeStart(match),
      'match-result': describeResult(match),
      'match-cancelled': t('notifications.text.cancelled'),
    };
    const competition = joinDetails(match.league.code, describeStage(t, match.stage, match.round));
    return {
      category: event === 'match-result' ? 'match-result' : 'match-start',
      title: match.areTeamsHidden ? competition : getMatchTitle(t, match),
      body: joinDetails(outcomes[event], !match.areTeamsHidden && competition),
      path: `/matches/${encodeURIComponent(match.id)}`,
    };
  }

  function composeNews(news: NewsItem): Content {
    return {
      category: 'news',
      title: t(`common.category.${news.category}`),
      body: isNewsHidden(spoilers, news) ? t('common.spoilers.hiddenHeadline') : news.title,
      path: `/news/${encodeURIComponent(news.id)}`,
    };
  }

  function composeTransfer({ id, handle, team }: PlayerWithTeam): Content {
    return {
      category: 'news',
      title: t('notifications.text.playerUpdate'),
      body: team
        ? t('notifications.text.joinedTeam', { handle, team: team.name })
        : t('notifications.text.leftTeam', { handle }),
      path: `/players/${encodeURIComponent(id)}`,
    };
  }

  function composeContent(message: PushMessage): Content {
    if (message.type === 'news') return composeNews(message.news);
    if (message.type === 'player-team') return composeTransfer(message.player);
    return composeMatch(message.type, message.match);
  }

  function composeMessage(message: PushMessage): LocalNotification {
    const notification = { id: message.eventKey, ...composeContent(message) };
    if (message.type !== 'match-result' || !message.isCorrection) return notification;
    // A second alert would reveal that the winner changed, so a hidden result keeps the id of the first.
    return concealMatch(spoilers, message.match).isScoreHidden
      ? { ...notification, id: `match-result:${message.match.id}` }
      : { ...notification, body: t('notifications.text.correction', { result: notification.body }) };
  }

  function composeSummary(notifications: LocalNotification[]): LocalNotification {
    const latest = notifications.slice(-MAX_SUMMARY_LINE_COUNT).reverse();
    return {
      id: `summary:${notifications[0]?.id}`,
      category: notifications.find(({ category }) => category !== 'quiet')?.category ?? 'quiet',
      title: t('notifications.text.summary', { total: notifications.length }),
      body: latest.map(({ title, body }) => joinDetails(title, body)).join('\n'),
      path: '/',
    };
  }

  return {
    timeZone: formatter.timeZone,
    categoryNames: {
      'match-start': t('notifications.prefs.matchStart'),
      'match-result': t('notifications.prefs.results'),
      news: t('notifications.sections.news'),
      quiet: t('notifications.quietHours.title'),
    },
    composeMessage,
    composeSummary,
    composeStartAlert: ({ eventKey, match }) => ({ id: eventKey, ...composeMatch('match-start', match) }),
  };
}
