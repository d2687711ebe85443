import assert from 'node:assert/strict';
import { HOUR_MS } from '@pado/core/time/localTime';
import { randomLcg } from 'd3-random';
import { hasLocked } from '../../../frontend/src/database/lockedRows';
import { countUnsent } from '../../../frontend/src/database/unsentRows';
import { readRival, settleConflict } from '../../../frontend/src/services/sync/conflicts';
import { secretName } from '../../../frontend/src/services/sync/keys';
import { applyCode } from '../../../frontend/src/services/sync/recovery';
import { startSyncPhone, USER_ID } from '../syncPhone';
import { ACTIONS, SKEWS } from './actions';
import { createLedger } from './ledger';

const STEPS = 40;
const DECK = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** Three phones live through one random story, then must agree. Returns what happened in it. */
export async function runSeed(seed, server, clock) {
  const random = randomLcg(Math.imul(seed, 0x9e3779b1) >>> 0);
  const below = (limit) => Math.floor(random() * limit);
  const pick = (choices) => choices[below(choices.length)];
  const backups = [await server.backUp()];
  const world = { server, clock, below, pick, backups, phones: [], ledger: createLedger() };
  const story = [];

  try {
    for (const name of ['a', 'b', 'c']) await addPhone(world, name);
    await shareTwoEntries(world);
    for (let step = 0; step < STEPS; step++) {
      clock.advance(pick([0, 1, 1000, HOUR_MS]));
      const name = pick(DECK);
      if ((await ACTIONS[name][1](world, pick(world.phones))) !== false) story.push(name);
    }
    // A new phone shows what the server itself ended up with.
    await addPhone(world, 'd');
    await comeTogether(world);
    await checkOutcome(world);
    return story;
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after: ${story.join(', ')}`, { cause });
  } finally {
    for (const phone of world.phones) await phone.discard();
  }
}

async function addPhone(world, name) {
  const { server, clock, pick, phones } = world;
  const call = (send) => async (input) => {
    const reply = await send(input);
    await world.beforeReply?.();
    return reply;
  };
  const skew = { ms: pick(SKEWS) };
  const remote = { push: call(server.push), pull: call(server.pull) };
  const phone = await startSyncPhone(name, remote, () => clock.now() + skew.ms);
  phones.push(Object.assign(phone, { skew }));
}

/** With few entries and every phone holding them, edits collide often. */
async function shareTwoEntries(world) {
  const [, create] = ACTIONS.create;
  await create(world, world.phones[0]);
  await create(world, world.phones[0]);
  for (const phone of world.phones) await phone.sync();
}

/** The faults stop, everyone syncs, and the user types in every code on every phone. */
async function comeTogether({ phones }) {
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) await phone.sync();
  };
  await syncAll();
  for (const phone of phones) {
    for (const { device } of phones) {
      const code = await device.keystore.get(secretName(USER_ID));
      if (code) await applyCode(phone.session, code);
    }
  }
  await syncAll();
}

async function checkOutcome({ phones, ledger }) {
  const entries = await phones[0].rows('entry');
  const rivalsOf = new Map(entries.map(({ id }) => [id, []]));
  for (const { rows, read, session } of phones) {
    assert.deepEqual(await rows('entry'), entries, 'The phones disagree');
    assert.deepEqual(await rows('setting'), await phones[0].rows('setting'), 'Settings disagree');
    assert.equal(await read(countUnsent), 0, 'A row is still unsent');
    assert.equal(await read(hasLocked), false, 'A row is still locked');
    for (const { id } of entries) {
      for (let rival; (rival = await readRival(session, id));) {
        rivalsOf.get(id).push(rival.entry);
        await settleConflict(session, { entryId: id, rival, choice: 'keep' });
      }
    }
  }
  ledger.check(entries, rivalsOf);
}
