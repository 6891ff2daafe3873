import { useState } from 'react';

import type { PreviewControls } from '../controls/createControls';
import { Icon } from '../Icon';
import { PhoneFrame } from './PhoneFrame';
import type { Display } from './PhoneFrame';
import { AccountSection } from './sections/AccountSection';
import { ActivitySection } from './sections/ActivitySection';
import { AppointmentsSection } from './sections/AppointmentsSection';
import { ClockSection } from './sections/ClockSection';
import { DisplaySection } from './sections/DisplaySection';
import { EmailSection } from './sections/EmailSection';
import { InvoicesSection } from './sections/InvoicesSection';
import { LocationSection } from './sections/LocationSection';
import { PhoneSection } from './sections/PhoneSection';
import { PushSection } from './sections/PushSection';

/** The phone beside its control panel. */
export function Workbench() {
  const [controls, setControls] = useState<PreviewControls | null>(null);
  const [display, setDisplay] = useState<Display>({
    width: 390,
    colorScheme: 'light dark',
  });
  const [launchCount, setLaunchCount] = useState(0);

  function restartApp() {
    setControls(null);
    setLaunchCount(launchCount + 1);
  }

  return (
    <div className="workbench">
      <PhoneFrame key={launchCount} display={display} onReady={setControls} />
      <main className="panel">
        <header>
          <Icon name="map-marker-path" />
          <div>
            <h1>Tenderway preview</h1>
            <p>The real app and server, on a simulated phone.</p>
          </div>
        </header>
        {controls === null ? (
          <p className="hint">Starting the app…</p>
        ) : (
          <div className="columns">
            <div>
              <AccountSection controls={controls} />
              <AppointmentsSection controls={controls} />
              <InvoicesSection controls={controls} />
              <PushSection controls={controls} />
              <EmailSection />
            </div>
            <div>
              <LocationSection controls={controls} />
              <ClockSection controls={controls} />
              <PhoneSection controls={controls} onRestart={restartApp} />
              <DisplaySection
                controls={controls}
                display={display}
                onChange={setDisplay}
              />
              <ActivitySection controls={controls} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}
