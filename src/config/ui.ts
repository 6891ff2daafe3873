import { SECOND_MS } from '../utils/time';

export const CLOCK_TICK_INTERVAL_MS = SECOND_MS;
export const BANNER_DURATION_MS = 6 * SECOND_MS;

/** Rows in a list's first render, and screens of rows that stay mounted around the viewport. */
export const LIST_INITIAL_ROW_COUNT = 6;
export const LIST_WINDOW_SCREEN_COUNT = 5;

/** A step button ignores presses this long after it appears, so a double tap records one step. */
export const STEP_COOLDOWN_MS = 800;

/** A dock ignores touches this long after it appears, because the previous action had the same position. */
export const DOCK_COOLDOWN_MS = 500;

/** The drive to the pickup has no route, so its ETA assumes this detour and speed. */
export const APPROACH_DETOUR_FACTOR = 1.3;
export const APPROACH_SPEED_KMH = 35;
