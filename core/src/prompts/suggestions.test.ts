import { describe, expect, it } from 'vitest';
import { windowsOf } from '../../../test/support/prompts';
import { exampleDay, withAnotherWindow } from './suggestions';

describe('suggestions for the window editor', () => {
  it.each([
    [['09:00-10:29'], 2],
    [['09:00-10:30'], 3],
    [['09:00-10:00', '09:30-10:30'], 3],
    [['23:30-00:15', '12:00-12:00'], 3],
    [['09:00-21:00'], 6],
  ])('fits into %j %i of six prompts', (spans, count) => {
    expect(exampleDay({ perDay: 6, windows: windowsOf(...spans) })).toHaveLength(count);
  });

  it('puts a new window in the free slot and the uncovered part of the day', () => {
    const windows = windowsOf('08:00-11:00', '19:00-22:00', '13:00-16:00');
    const rule = withAnotherWindow({ perDay: 3, windows: [windows[0], windows[2]] });
    expect(rule.windows).toEqual(windows);
    expect(withAnotherWindow(rule)).toEqual(rule);
  });
});
