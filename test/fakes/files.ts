import type { ChosenFile, Files, OutgoingFile } from '../../frontend/src/device/Files';

export interface FakeFiles extends Files {
  /** The copies that sharing has left on the phone, oldest first. */
  temporary: OutgoingFile[];
  /** What the user will choose when the picker next opens. Otherwise they close it. */
  offer: (name: string, bytes: Uint8Array) => void;
}

export function createFakeFiles(): FakeFiles {
  const temporary: OutgoingFile[] = [];
  const offered: ChosenFile[] = [];
  return {
    temporary,
    offer: (name, bytes) => offered.push({ name, size: bytes.length, read: async () => bytes }),
    share: async (file) => {
      temporary.push(file);
      return true;
    },
    choose: async () => offered.shift() ?? null,
    removeTemporary: async () => void temporary.splice(0),
    readFont: async (name) => {
      const { createRequire } = process.getBuiltinModule('node:module');
      const { readFile } = process.getBuiltinModule('node:fs/promises');
      const { resolve } = createRequire(import.meta.url);
      return readFile(resolve(`pretendard/dist/public/static/${name}.otf`));
    },
  };
}
