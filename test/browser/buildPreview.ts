import { build } from 'vite';
import { previewConfig } from '../../dev/bundler/previewConfig';

export default async function buildPreview() {
  await build(previewConfig('production'));
}
