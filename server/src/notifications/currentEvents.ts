import { START_ALERT_LIFETIME_MINUTES } from './events.js';

/** SQL: whether the scheduled `match` is between the longest lead time and the expiry of its alert. */
export function buildStartWindowCondition(match: string, now: string): string {
  return `${match}.status = 'scheduled'
          and ${match}.start_time <= ${now} + interval '60 minutes'
          and ${match}.start_time > ${now} - interval '${START_ALERT_LIFETIME_MINUTES} minutes'`;
}

/**
 * SQL: the events that are unexpired and still true at the timestamp expression `now`. A retracted result,
 * a postponed start or a deleted news item is absent until it is true again.
 *
 * `due_lead_min` is the shortest lead time that has been reached. `state` changes whenever a start alert
 * can gain recipients because of its match, and is constant for other events.
 */
export function buildCurrentEventsSql(now: string): string {
  return `
    select event.*,
           due.lead_min as due_lead_min,
           case event.type
             when 'match-start' then concat_ws(' ', due.lead_min, match.team_a_id, match.team_b_id)
             else ''
           end as state
      from notification_events event
      left join matches match on event.type like 'match-%' and match.id = event.subject_id
      left join players player on event.type = 'player-team' and player.id = event.subject_id
     cross join lateral (
             select case
                      when match.status is distinct from 'scheduled' or match.start_time <= ${now} then 0
                      when match.start_time <= ${now} + interval '15 minutes' then 15
                      else 60
                    end as lead_min
           ) due
     where event.expires_at > ${now}
       and case event.type
             when 'match-start' then match.status = 'live' or (${buildStartWindowCondition('match', now)})
             when 'match-result' then match.status = 'completed'
             when 'match-cancelled' then match.status = 'cancelled'
             when 'player-team' then player.team_id is not distinct from event.team_id
             when 'news' then exists (select from news where id = event.subject_id)
           end`;
}
