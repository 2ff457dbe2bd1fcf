import type {ScreenAwake} from '../../src/services';

let isWanted = false;
let lock: Promise<WakeLockSentinel | undefined> | undefined;

function renewLock() {
  lock?.then(sentinel => sentinel?.release());
  // A browser may refuse, as on a low battery. The screen then dims as usual.
  lock =
    isWanted && !document.hidden
      ? navigator.wakeLock?.request('screen').catch(() => undefined)
      : undefined;
}

// The browser drops the lock whenever the tab is hidden.
document.addEventListener('visibilitychange', renewLock);

export const screenAwake: ScreenAwake = {
  setAwake(isAwake) {
    isWanted = isAwake;
    renewLock();
  },
};
