import type { Credentials } from '../accounts';
import type { ControlContext } from './controlContext';
import { createDriveControls } from './driveControls';
import { createPushControls } from './pushControls';
import { createTimeControls } from './timeControls';

/** What the control panel and the browser tests can do to the simulated phone. */
export function createControls(context: ControlContext) {
  const { device, services } = context;
  const sessionStore = services.stores.session;
  const timeControls = createTimeControls(context);

  return {
    device,
    sessionStore,
    settingsStore: services.stores.settings,
    async signIn({ email, password }: Credentials) {
      if (sessionStore.getState().status === 'signedIn') {
        await services.session.signOut();
      }
      await services.session.signIn(email, password);
    },
    signOut: () => services.session.signOut(),
    advanceClock: timeControls.advanceClock,
    ...createDriveControls(context, timeControls),
    ...createPushControls(context),
  };
}

export type PreviewControls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    /** Set once the app has restored its session. */
    previewControls: PreviewControls;
  }
}
