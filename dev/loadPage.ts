// A wide window shows the control panel, whose phone frame loads this same
// page at phone width. A narrow window shows the app alone.
const panelWidthQuery = window.matchMedia('(min-width: 760px)');

panelWidthQuery.addEventListener('change', () => window.location.reload());

if (panelWidthQuery.matches) {
  await import('./panel/main');
} else {
  await import('./main');
}

export {};
