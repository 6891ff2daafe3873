/** Vite proxies this path to the server. */
export const API_URL = `${window.location.origin}/api`;

/** The query parameter that adds a status bar and safe-area insets. */
export const STATUS_BAR_PARAMETER = 'statusBar';

/** Dispatched on the panel's iframe when its `previewControls` exist. */
export const PREVIEW_READY_EVENT = 'previewready';
