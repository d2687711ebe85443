import regularUrl from 'pretendard/dist/public/static/Pretendard-Regular.otf?url';
import semiBoldUrl from 'pretendard/dist/public/static/Pretendard-SemiBold.otf?url';
import type { ChosenFile, Files } from '../../../frontend/src/device/Files';

const FONT_URLS = { 'Pretendard-Regular': regularUrl, 'Pretendard-SemiBold': semiBoldUrl };

const downloads: string[] = [];

async function bytesOf(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

function describe(file: File | undefined): ChosenFile | null {
  return file ? { name: file.name, size: file.size, read: () => bytesOf(file) } : null;
}

/** A download stands in for the share sheet, and the browser's chooser for the phone's. */
export const browserFiles: Files = {
  share: async ({ name, mimeType, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return true;
  },
  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        resolve(describe(input.files?.[0]));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
  removeTemporary: async () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
  readFont: async (name) => bytesOf(await fetch(FONT_URLS[name])),
};
