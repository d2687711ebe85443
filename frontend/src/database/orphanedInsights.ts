import { sql as fragment } from 'drizzle-orm';
import type { Sql } from './Database';

/** Insights written from a note that has since been deleted. A locked note still exists. */
export async function findOrphanedInsights(sql: Sql): Promise<string[]> {
  const found = await sql.values<[string]>(fragment`
    select distinct insights.id
    from insights
    cross join json_each(insights.note_entry_ids) source
    cross join row_versions version on version.kind = 'entry' and version.id = source.value
    left join entries on entries.id = source.value
    where entries.note is null and version.locked -> 'note' is null`);
  return found.flat();
}
