import { readFile } from 'node:fs/promises';
import type { BrowserPhone } from './BrowserPhone';

/** Taps a button that opens the file picker, and picks a file with this content. */
export async function chooseFile(
  phone: BrowserPhone,
  button: string,
  name: string,
  content: string | Buffer,
) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Taps a button that shares a file, and returns the file. */
export async function receiveFile(phone: BrowserPhone, button: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Taps a button that opens the file picker, and closes the picker again. */
export async function cancelChoosing(phone: BrowserPhone, button: string) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.element().dispatchEvent('cancel');
}
