import type {Haptics, System} from '../../src/services/Services';
import {LOCALES} from '../../src/types/settings';

const VIBRATIONS = {tap: [8], success: [12, 60, 24], warning: [40, 60, 40]};

export const haptics: Haptics = {
  play(feel) {
    // Browsers report an error for a vibration before the first touch.
    if (navigator.userActivation.hasBeenActive) {
      navigator.vibrate?.(VIBRATIONS[feel]);
    }
  },
};

let keepAwake = false;
let wakeLock = Promise.resolve<WakeLockSentinel | null>(null);

/** The browser drops the lock when the tab is hidden, and may refuse it to save power. */
function renewWakeLock(): void {
  wakeLock = wakeLock
    .then(held => held?.release())
    .then(() => (keepAwake ? navigator.wakeLock.request() : null))
    .catch(() => null);
}

document.addEventListener('visibilitychange', renewWakeLock);

let backHandlers: (() => void)[] = [];

// Escape stands in for Android's back button. Text fields stop key events, so it listens first.
document.addEventListener(
  'keydown',
  event => {
    if (event.key === 'Escape' && !event.isComposing) {
      backHandlers.at(-1)?.();
    }
  },
  {capture: true},
);

export const system: System = {
  preferredLocale() {
    const [best = 'en'] = navigator.languages.flatMap(tag =>
      LOCALES.filter(locale => locale === tag.split('-')[0]),
    );
    return best;
  },
  setKeepAwake(awake) {
    keepAwake = awake;
    renewWakeLock();
  },
  interceptBack(handler) {
    backHandlers.push(handler);
    return () => {
      backHandlers = backHandlers.filter(other => other !== handler);
    };
  },
  /** A page can't open the browser's settings, so it says where they are. */
  async openAppSettings() {
    // eslint-disable-next-line no-alert -- stands in for a screen outside the app
    window.alert(
      system.preferredLocale() === 'ja'
        ? 'アドレスバー横のサイト設定で、カメラを許可してください。'
        : 'Allow the camera in the site settings, beside the address bar.',
    );
  },
};
