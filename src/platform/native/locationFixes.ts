import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { GeoPosition } from 'react-native-geolocation-service';

import type { LocationFix } from '../location';

const WATCH_INTERVAL_MS = 1000;
const WATCH_RESTART_DELAY_MS = 5000;
const CURRENT_FIX_TIMEOUT_MS = 8000;
const CACHED_FIX_MAXIMUM_AGE_MS = 2000;
/** Below this speed the heading is noise, and Android reports it as 0. */
const MINIMUM_HEADING_SPEED_MPS = 0.5;

const COMMON_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  // The app samples by time or distance itself. Android would require both.
  distanceFilter: 0,
  // The app explains a problem itself, and GPS alone is enough.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

function toFix({ coords }: GeoPosition): LocationFix {
  const { heading, speed } = coords;
  // iOS reports an unknown heading, speed or accuracy as a negative number.
  const hasHeading =
    heading !== null &&
    heading >= 0 &&
    (speed ?? 0) >= MINIMUM_HEADING_SPEED_MPS;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy < 0 ? Infinity : coords.accuracy,
    headingDeg: hasHeading ? heading : null,
  };
}

/**
 * Watches until unsubscribed. The watch restarts after an error, because on
 * Android one that began with location off never delivers a fix.
 */
export function watchFixes(
  onFix: (fix: LocationFix) => void,
  onError: () => void,
): () => void {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isFirstPosition = true;
  let watchId = startWatch();

  function cancelRestart() {
    clearTimeout(restartTimer);
    restartTimer = undefined;
  }

  function restartWatch() {
    cancelRestart();
    Geolocation.clearWatch(watchId);
    watchId = startWatch();
  }

  function startWatch(): number {
    return Geolocation.watchPosition(
      position => {
        cancelRestart();
        // iOS starts a watch with its cached position, of any age. Later ones
        // are not checked, because a wrong wall clock would reject them all.
        const isStale =
          isFirstPosition &&
          Date.now() - position.timestamp > CACHED_FIX_MAXIMUM_AGE_MS;
        isFirstPosition = false;
        if (!isStale) {
          onFix(toFix(position));
        }
      },
      () => {
        // iOS recovers by itself, and suspends an app that stops watching.
        if (Platform.OS === 'android') {
          restartTimer ??= setTimeout(restartWatch, WATCH_RESTART_DELAY_MS);
        }
        onError();
      },
      {
        ...COMMON_OPTIONS,
        interval: WATCH_INTERVAL_MS,
        fastestInterval: WATCH_INTERVAL_MS,
        showsBackgroundLocationIndicator: true,
      },
    );
  }

  return () => {
    cancelRestart();
    Geolocation.clearWatch(watchId);
  };
}

export function getCurrentFix(): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      ({ code, message }) =>
        reject(
          new Error(`getCurrentPosition failed with code ${code}: ${message}`),
        ),
      {
        ...COMMON_OPTIONS,
        timeout: CURRENT_FIX_TIMEOUT_MS,
        maximumAge: CACHED_FIX_MAXIMUM_AGE_MS,
      },
    );
  });
}
