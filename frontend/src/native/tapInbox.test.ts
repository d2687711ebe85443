import { describe, expect, it, vi } from 'vitest';
import { createTapInbox } from './tapInbox';

function aStorage(values = new Map()) {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
  };
}

function listenTo(inbox) {
  const listener = vi.fn();
  inbox.onOpen(listener);
  return listener;
}

describe('notification taps', () => {
  it('reports a tap once when two routes bring it, and the next tap too', async () => {
    const inbox = createTapInbox(aStorage());
    const opened = listenTo(inbox);
    await Promise.all([inbox.receive('1'), inbox.receive('1')]);
    expect(opened.mock.calls).toEqual([[{ source: 'notification' }]]);
    await inbox.receive('2');
    expect(opened).toHaveBeenCalledTimes(2);
  });

  it('holds an early tap for the first listener only', async () => {
    const inbox = createTapInbox(aStorage());
    await inbox.receive('1');
    expect(listenTo(inbox)).toHaveBeenCalledOnce();
    expect(listenTo(inbox)).not.toHaveBeenCalled();
  });

  it('ignores a tap that a relaunch repeats', async () => {
    const storage = aStorage();
    await createTapInbox(storage).receive('1');
    const relaunched = createTapInbox(storage);
    await relaunched.receive('1');
    expect(listenTo(relaunched)).not.toHaveBeenCalled();
  });

  it('still reports the tap when storage fails', async () => {
    const fail = () => Promise.reject(new Error('disk full'));
    const inbox = createTapInbox({ get: fail, set: fail });
    await inbox.receive('1');
    expect(listenTo(inbox)).toHaveBeenCalledOnce();
  });
});
