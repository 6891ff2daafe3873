import { expect, type Locator, type Page } from '@playwright/test';

/** The provider's actions, by the names that the screens show. */
export class ProviderApp {
  readonly banner: Locator;
  readonly trackingIndicator: Locator;

  constructor(private readonly page: Page) {
    this.banner = this.getByTestId('notification-banner');
    this.trackingIndicator = this.getByTestId('tracking-indicator');
  }

  // Screens under the current one stay mounted, so these lookups skip hidden elements.

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapInDialog(name: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async submitSignIn({
    email,
    password,
  }: {
    email: string;
    password: string;
  }): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.tap('Sign in');
  }

  async saveNewPassword(password: string): Promise<void> {
    await this.getField('New password').fill(password);
    await this.getField('Repeat password').fill(password);
    await this.tap('Save and sign in');
  }

  async openOffer(appointmentId: string): Promise<void> {
    await this.getByTestId(`offer-${appointmentId}`).click();
  }

  async submitBid(amount: string): Promise<void> {
    await this.getField('Your bid').fill(amount);
    await this.tap(/^Submit bid/);
  }

  async openAssignment(appointmentId: string): Promise<void> {
    await this.getTab('Assignments').click();
    await this.getByTestId(`assignment-${appointmentId}`).click();
  }

  /** Opens the assignment and returns once Live Trip is shown. */
  async startTrip(appointmentId: string): Promise<void> {
    await this.openAssignment(appointmentId);
    await this.tap('Start trip');
    await expect(this.getButton('Arrived at pickup')).toBeVisible();
  }

  /** Returns once the step is stored, which replaces its button. */
  async recordStep(name: string): Promise<void> {
    await this.tap(name);
    await expect(this.getButton(name)).toBeHidden();
  }

  async openVehicles(): Promise<void> {
    await this.getTab('Profile').click();
    await this.tap(/^Vehicles/);
  }

  async saveVehicle(): Promise<void> {
    await this.getField('Make').fill('Honda');
    await this.getField('Model').fill('Accord');
    await this.getField('Color').fill('Blue');
    await this.getField('Plate').fill('TW2048');
    await this.getField('Passenger seats').fill('4');
    await this.tap('Save vehicle');
  }
}
