import type { Queryable } from '../../db/pool.js';
import type { KnockoutMatch } from './schemas.js';

/** Any match, with the bracket fields that it has. */
export async function findKnockoutMatch(db: Queryable, id: string): Promise<KnockoutMatch | null> {
  const { rows } = await db.query<{ match: KnockoutMatch }>(
    `select build_knockout_match_json(matches) as match
       from matches
      where id = $1`,
    [id],
  );
  return rows[0]?.match ?? null;
}
