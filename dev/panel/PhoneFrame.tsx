import { useEffect, useRef, useSyncExternalStore } from 'react';

import type { PreviewControls } from '../controls/createControls';
import { PREVIEW_READY_EVENT, STATUS_BAR_PARAMETER } from '../environment';

const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const BEZEL_WIDTH = 10;
const WINDOW_MARGIN = 16;

export interface Display {
  width: keyof typeof HEIGHT_BY_WIDTH;
  /** An iframe's `color-scheme` sets `prefers-color-scheme` inside it. */
  colorScheme: 'light dark' | 'light' | 'dark';
}

function subscribeToResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

interface PhoneFrameProps {
  display: Display;
  onReady(controls: PreviewControls): void;
}

/** Runs the app in an iframe, so that its window has a phone's dimensions. */
export function PhoneFrame({ display, onReady }: PhoneFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const height = HEIGHT_BY_WIDTH[display.width];
  const scale = Math.min(
    1,
    (windowHeight - 2 * WINDOW_MARGIN) / (height + 2 * BEZEL_WIDTH),
  );

  useEffect(() => {
    const frame = frameRef.current;
    const reportControls = () => {
      if (frame?.contentWindow) {
        onReady(frame.contentWindow.previewControls);
      }
    };
    frame?.addEventListener(PREVIEW_READY_EVENT, reportControls);
    return () =>
      frame?.removeEventListener(PREVIEW_READY_EVENT, reportControls);
  }, [onReady]);

  return (
    <div
      className="phone-stage"
      style={{ width: (display.width + 2 * BEZEL_WIDTH) * scale }}
    >
      <iframe
        ref={frameRef}
        title="Phone"
        src={`/?${STATUS_BAR_PARAMETER}`}
        style={{ ...display, height, scale, borderWidth: BEZEL_WIDTH }}
      />
    </div>
  );
}
