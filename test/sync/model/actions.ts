import { CLOCK_LEAD_MS } from '@pado/core/sync/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pado/core/time/localTime';
import { readRival, settleConflict } from '../../../frontend/src/services/sync/conflicts';
import { secretName } from '../../../frontend/src/services/sync/keys';
import { applyCode } from '../../../frontend/src/services/sync/recovery';
import { anEntry } from '../../support/entries';
import { Interruption, USER_ID } from '../syncPhone';

export const SKEWS = [0, 0, 0, 4 * MINUTE_MS, -4 * MINUTE_MS, HOUR_MS, -DAY_MS, 400 * DAY_MS];

function ignoreInterruption(error) {
  if (!(error instanceof Interruption || error.cause instanceof Interruption)) throw error;
}

async function record({ ledger, clock }, phone, write) {
  const { updatedAt, installId, deleted } = (await phone.copyOf(write.id)).row;
  const wasAhead = updatedAt > clock.now() + CLOCK_LEAD_MS;
  ledger.record({ ...write, updatedAt, installId, deleted, wasAhead });
}

async function create(world, phone) {
  const mark = world.ledger.nextMark();
  const id = `00000000-0000-4000-8000-${String(mark * 1024).padStart(12, '0')}`;
  const note = world.pick([null, `메모 ${mark}`]);
  await phone.put('entry', anEntry({ id, pleasure: mark, note }));
  await record(world, phone, { id, mark, note, madeOn: [] });
}

async function edit(world, phone) {
  const entry = world.pick(await phone.rows('entry'));
  if (!entry) return false;
  const mark = world.ledger.nextMark();
  const isLocked = 'note' in (await phone.copyOf(entry.id)).row.sealed;
  const change = isLocked ? {} : world.pick([{}, { note: null }, { note: `note ${mark}` }]);
  await phone.edit(entry.id, { pleasure: mark, ...change });
  await record(world, phone, { id: entry.id, mark, ...change, madeOn: [entry.pleasure] });
}

async function remove(world, phone) {
  const entry = world.pick(await phone.rows('entry'));
  if (!entry) return false;
  await phone.remove(entry.id);
  await record(world, phone, { id: entry.id, madeOn: [entry.pleasure] });
}

async function settle(world, phone) {
  for (const { id, pleasure } of await phone.rows('entry')) {
    const rival = await readRival(phone.session, id);
    if (!rival) continue;
    const choice = world.pick(['keep', 'useOther']);
    await settleConflict(phone.session, { entryId: id, rival, choice });
    if (choice === 'keep') return rival.entry && world.ledger.dismiss(rival.entry.pleasure);
    if (!rival.entry) return record(world, phone, { id, madeOn: [pleasure] });
    const mark = world.ledger.nextMark();
    await phone.edit(id, { pleasure: mark });
    return record(world, phone, { id, mark, madeOn: [rival.entry.pleasure, pleasure] });
  }
  return false;
}

async function killedDuring(world, phone, work) {
  phone.killAfter(world.below(40));
  await work().catch(ignoreInterruption);
  await phone.restart();
}

async function enterCode(world, phone) {
  const code = await world.pick(world.phones).device.keystore.get(secretName(USER_ID));
  return code !== null && killedDuring(world, phone, () => applyCode(phone.session, code));
}

/** A sync during which something happens between one request and its reply. */
const syncWhile = (happening) => async (world, phone) => {
  let callsLeft = world.below(3);
  world.beforeReply = () => callsLeft-- === 0 && happening(world, phone);
  await phone.sync().catch(ignoreInterruption);
  world.beforeReply = null;
  return callsLeft < 0;
};

async function longAbsence({ clock, server, phones }, absent) {
  for (const phone of phones) if (phone !== absent) await phone.sync();
  clock.advance(45 * DAY_MS);
  await server.purge();
}

const restore = (world) => world.pick(world.backups)();

/** Each action with its weight. One that returns false found nothing to do. */
export const ACTIONS = {
  create: [1, create],
  edit: [16, edit],
  delete: [1, remove],
  setting: [
    1,
    (world, phone) => phone.put('setting', { id: 'promptsPerDay', value: 1 + world.below(6) }),
  ],
  settleConflict: [2, settle],
  enterCode: [1, enterCode],
  sync: [6, (_world, phone) => phone.sync()],
  crash: [3, (world, phone) => killedDuring(world, phone, phone.sync)],
  lostReply: [3, syncWhile(() => Promise.reject(new Interruption('The reply was lost.')))],
  editDuringSync: [2, syncWhile(edit)],
  syncDuringSync: [
    2,
    syncWhile((world, phone) => world.pick(world.phones.filter((other) => other !== phone)).sync()),
  ],
  restoreDuringSync: [1, syncWhile(restore)],
  changeClock: [1, (world, phone) => void (phone.skew.ms = world.pick(SKEWS))],
  longAbsence: [1, longAbsence],
  backUp: [2, async (world) => void world.backups.push(await world.server.backUp())],
  restore: [1, restore],
};
