import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  }
  return path;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // This replaces Playwright's list. Each new window would load the address bar's popups, which takes over a second.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding,DestroyProfileOnBrowserClose,MediaRouter',
    // Blocking by `route` would turn the cache off.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  ],
};
