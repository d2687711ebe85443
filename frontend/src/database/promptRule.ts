import { inSlotOrder, type PromptRule } from '@pado/core/prompts/promptDay';
import { shallow } from 'zustand/vanilla/shallow';
import { readRows } from './content';
import type { Sql, Writer } from './Database';
import { deleteRows, putRows } from './rows';
import { readSettings, writeSettings } from './settings';

export async function readPromptRule(sql: Sql): Promise<PromptRule> {
  return {
    windows: inSlotOrder(await readRows(sql, 'window')),
    perDay: (await readSettings(sql)).promptsPerDay,
  };
}

/** Writes only what differs, so an edit here does not undo another phone's edit of the rest. */
export async function writePromptRule(writer: Writer, rule: PromptRule): Promise<void> {
  const old = await readPromptRule(writer.sql);
  const changed = rule.windows.filter((now) => !old.windows.some((was) => shallow(was, now)));
  const removed = old.windows.filter((was) => !rule.windows.some((now) => now.id === was.id));
  const removedIds = removed.map(({ id }) => id);
  await putRows(writer, 'window', changed);
  await deleteRows(writer, 'window', removedIds);
  if (rule.perDay !== old.perDay) await writeSettings(writer, { promptsPerDay: rule.perDay });
}
