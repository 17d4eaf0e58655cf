import { convertPosition } from './convert-position';
import type { LocationFix, LocationPermission, LocationSource } from './types';

/** Counts from the user's answer. A timeout still proves that the permission was granted. */
const PROMPT_POSITION_TIMEOUT_MS = 1000;

let listener: ((fixes: LocationFix[]) => Promise<void>) | undefined;
let watchId: number | undefined;
/** Safari's Permissions API keeps reporting `prompt` after the user has answered. */
let promptResult: LocationPermission = 'undetermined';

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'prompt') return promptResult;
  return state === 'granted' ? 'while-using' : 'denied';
}

export const locationSource: LocationSource = {
  supportsBackground: false,
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'while-using') return 'while-using';
    promptResult = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('while-using'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'while-using'),
        { timeout: PROMPT_POSITION_TIMEOUT_MS, maximumAge: Infinity },
      ),
    );
    return promptResult;
  },
  // A browser reports only changes of position. Every call starts a new watch, which reports the current one.
  async setMode(mode) {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId =
      mode === 'off'
        ? undefined
        : navigator.geolocation.watchPosition(
            // `timestamp` is that of the last change of position, and desktop Safari counts it from 2001.
            ({ coords }) => void listener?.([convertPosition(coords, Date.now())]),
            null,
            { enableHighAccuracy: true },
          );
  },
  setListener(nextListener) {
    listener = nextListener;
  },
};
