import { expect, test } from 'vitest';
import { createFakeClock } from '../../../test/fakes/clock';
import { createSqliteInMemory } from '../../../test/fakes/sqliteInMemory';
import { defineLocalValue } from './localValue';
import { migrate } from './migrate';
import { openDatabase } from './openDatabase';

const connect = () => createSqliteInMemory().open('test', 'key');
const first = defineLocalValue('first', 0);
const second = defineLocalValue('second', 0);

test('a write that fails takes nothing else with it, and is told to nobody', async () => {
  const db = await openDatabase(await connect(), createFakeClock());
  const mirror = await db.mirror(first.topic, first.read);
  const heard = [];
  db.onChange('anything', (topics) => heard.push(...topics));

  const failing = db.write(async (writer) => {
    await first.write(writer, 1);
    throw new Error('no');
  });
  const working = db.write((writer) => second.write(writer, 2));
  await expect(failing).rejects.toThrow('no');
  await working;

  expect([await db.read(first.read), mirror.getState(), await db.read(second.read)]).toEqual([
    0, 0, 2,
  ]);
  expect(heard).toEqual([second.topic]);
});

test('a migration that is cut short leaves no trace, and runs whole next time', async () => {
  const connection = await connect();
  const released = ['create table a (x)', 'insert into a values (1)'];
  await expect(
    migrate(connection, [released, ['update a set x = x + 1', 'not sql']]),
  ).rejects.toThrow();
  await migrate(connection, [released, ['update a set x = x + 1']]);
  expect(await connection.execute('select x from a', [])).toEqual([[2]]);
});

test('a database from a newer app is refused, not changed', async () => {
  const connection = await connect();
  await migrate(connection, [['create table a (x)'], ['create table b (x)']]);
  await expect(migrate(connection, [['create table a (x)']])).rejects.toThrow('newer');
});
