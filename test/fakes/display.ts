import type { Display } from '../../frontend/src/device/Display';

export interface FakeDisplay extends Display {
  isKeptLit: boolean;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isKeptLit: false,
    keepLit: () => {
      display.isKeptLit = true;
      return () => void (display.isKeptLit = false);
    },
  };
  return display;
}
