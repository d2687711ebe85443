import type { SituationKey } from '@pado/core/model/situation';
import type { ArchivedEntry, NamedSituation } from '@pado/core/transfer/archive';
import { foldName, isIdFromName } from '@pado/core/transfer/stableIds';
import { group, sort } from 'd3-array';
import { v4 as uuid } from 'uuid';
import { sortByStanding } from '../../database/archive';
import { readRows } from '../../database/content';
import type { Writer } from '../../database/Database';
import { putRows } from '../../database/rows';

/** Matches a file's situations with the user's own by name, adds the rest, and returns their keys. */
export async function adoptSituations(
  writer: Writer,
  situations: NamedSituation[],
  arriving: ArchivedEntry[],
): Promise<Map<SituationKey, SituationKey>> {
  const own = await readRows(writer.sql, 'situation');
  const ownIds = new Map(own.map(({ id, name }) => [name && foldName(name), id]));
  const uses = group(
    arriving.flatMap((entry) => entry.situations),
    (key) => key,
  );
  const standing = await sortByStanding(writer.sql, 'situation', situations);
  const wanted = [
    ...standing.new.filter((situation) => uses.has(situation.id) || !isIdFromName(situation)),
    ...standing.deleted.filter(({ id }) => uses.has(id)),
  ];

  const keys = new Map<SituationKey, SituationKey>();
  const added: NamedSituation[] = [];
  // Check-in offers the newest situation first, so the most used are added last.
  for (const situation of sort(wanted, ({ id }) => uses.get(id)?.length ?? 0)) {
    const ownId = ownIds.get(foldName(situation.name));
    // The server sees ids, and could guess a sealed name from an id that was made of it.
    const id = ownId ?? (isIdFromName(situation) ? uuid() : situation.id);
    if (!ownId) added.push({ ...situation, id });
    keys.set(situation.id, id);
  }
  await putRows(writer, 'situation', added);
  return keys;
}
