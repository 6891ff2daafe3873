import type { Page } from '@playwright/test';

import { getCredentials } from '../../dev/accounts';
import type { Account } from '../../dev/accounts';
import type {} from '../../dev/controls/createControls';
import type { Stop } from '../../dev/controls/driveControls';
import type { PushType } from '../../dev/controls/pushControls';
import type { DeviceState } from '../../dev/device/deviceStore';
import type { LocationPermission } from '../../src/platform/location';
import { PREVIEW_URL } from '../environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const MAXIMUM_PHONE_WIDTH = 430;

/** The app on a simulated phone, with the same controls as the preview's panel. */
export class Preview {
  constructor(
    readonly page: Page,
    private readonly hasStatusBar: boolean,
  ) {}

  /** Starts the app, at `PHONE_VIEWPORT` unless the page already has a phone's width. */
  async open() {
    if ((this.page.viewportSize()?.width ?? Infinity) > MAXIMUM_PHONE_WIDTH) {
      await this.page.setViewportSize(PHONE_VIEWPORT);
    }
    await this.page.goto(
      `${PREVIEW_URL}/${this.hasStatusBar ? '?statusBar' : ''}`,
    );
    await this.page.waitForFunction(() => 'previewControls' in window);
  }

  /** Ends the app and starts it again. Storage and the phone's settings stay. */
  restart() {
    return this.open();
  }

  /** Signs in without the form. */
  async signIn(account: Account = 'provider') {
    await this.openOnce();
    await this.page.evaluate(
      credentials => window.previewControls.signIn(credentials),
      getCredentials(account),
    );
  }

  setOnline(isOnline: boolean) {
    return this.setState({ isOnline });
  }

  setInForeground(isInForeground: boolean) {
    return this.setState({ isInForeground });
  }

  setNotificationsAllowed(areNotificationsAllowed: boolean) {
    return this.setState({ areNotificationsAllowed });
  }

  setLocationPermission(locationPermission: LocationPermission) {
    return this.setState({ locationPermission });
  }

  setLocationServiceEnabled(isLocationServiceEnabled: boolean) {
    return this.setState({ isLocationServiceEnabled });
  }

  setLocationAccuracy(locationAccuracyM: number) {
    return this.setState({ locationAccuracyM });
  }

  setTextScale(textScale: number) {
    return this.setState({ textScale });
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.previewControls.device.getState());
  }

  /** Moves the phone's and the server's clocks, then runs the periodic jobs. */
  advanceClock(seconds: number) {
    return this.page.evaluate(
      value => window.previewControls.advanceClock(value),
      seconds,
    );
  }

  drive(distanceM: number, speedKmh?: number) {
    return this.page.evaluate(
      options =>
        window.previewControls.drive(options.distanceM, options.speedKmh),
      { distanceM, speedKmh },
    );
  }

  driveTo(stop: Stop) {
    return this.page.evaluate(
      value => window.previewControls.driveTo(value),
      stop,
    );
  }

  emitPush(type: PushType) {
    return this.page.evaluate(
      value => window.previewControls.emitPush(value),
      type,
    );
  }

  private async openOnce() {
    if (!this.page.url().startsWith(PREVIEW_URL)) {
      await this.open();
    }
  }

  private async setState(changes: Partial<DeviceState>) {
    await this.openOnce();
    await this.page.evaluate(
      state => window.previewControls.device.setState(state),
      changes,
    );
  }
}
