const { existsSync } = require('node:fs');
const { join } = require('node:path');

const DEV_SERVER = 'http://localhost:5173';
const SETTINGS = join(__dirname, '.env');

// Xcode and Android Studio do not see a shell's variables, so the address can come from a file.
if (existsSync(SETTINGS)) process.loadEnvFile(SETTINGS);

/** The server's origin, to be built into the app. */
module.exports = function apiUrl({ isRelease, setting = process.env.PADO_API_URL }) {
  const address = setting || (isRelease ? '' : DEV_SERVER);
  const url = URL.canParse(address) ? new URL(address) : null;
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (url && protocols.includes(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new Error(
    `PADO_API_URL is "${address}". Set it in frontend/.env to an https address with no path.`,
  );
};
