// Metro transforms every file again for each platform, though the result differs only where
// `Platform` is inlined. This hands the second bundle what the first has done.

const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const metro = require('metro-transform-worker');

async function transform(config, root, filename, source, options) {
  const { platform, ...shared } = options;
  const isPerPlatform = options.type === 'asset' || source.includes('Platform');
  const key = JSON.stringify([filename, shared, isPerPlatform && platform]);
  const saved = join(process.env.SHARED_TRANSFORMS, createHash('sha1').update(key).digest('hex'));
  if (existsSync(saved)) return JSON.parse(readFileSync(saved, 'utf8'));

  const result = await metro.transform(config, root, filename, source, options);
  writeFileSync(saved, JSON.stringify(result));
  return result;
}

module.exports = { transform, getCacheKey: metro.getCacheKey };
