import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials } from '../../dev/accounts';
import type { Schemas } from '../../dev/serverApi/jsonClient';
import { WEBSITE_URL } from '../environment';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const TABLET_VIEWPORT = { width: 768, height: 1024 };

export const PDF_FILE = {
  name: 'license.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** A ride across Phoenix, by field label. */
const RIDE_FIELDS = {
  'First name': 'Marisol',
  'Last initial': 'Quintero',
  'Pickup date': 'tomorrow',
  'Pickup time': '930a',
  'Pickup address': '5210 W Example Ave, Phoenix, AZ 85031',
  'Destination address': '300 E Sample Rd, Phoenix, AZ 85012',
};

/** The staff's actions, by the names that the pages show. */
export class Website {
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  async open(path = '/'): Promise<void> {
    await this.page.goto(`${WEBSITE_URL}/portal${path}`);
  }

  /** Stores the refresh cookie without the form. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.page.request.post(`${WEBSITE_URL}/staff/auth/login`, {
      data: credentials,
      failOnStatusCode: true,
    });
  }

  /** Answers the next request for `urlPattern` as the server does once the access token has expired. */
  async expireTokenOnce(urlPattern: string): Promise<void> {
    await this.page.route(urlPattern, route => route.fulfill({ status: 401 }), {
      times: 1,
    });
  }

  /** Stands in for operator settings that the test server lacks. */
  async overrideProfile(
    changes: Partial<Schemas['StaffProfile']>,
  ): Promise<void> {
    await this.page.route('**/staff/me', async route => {
      const profile = await (await route.fetch()).json();
      await route.fulfill({ json: { ...profile, ...changes } });
    });
  }

  getButton(name: string | RegExp, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  getField(label: string, scope: Page | Locator = this.page): Locator {
    return scope.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getCard(name: string): Locator {
    return this.page.getByRole('region', { name, exact: true });
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** The link that opens each row of the page's table. */
  getRowLinks(): Locator {
    return this.page.getByRole('table').getByRole('link');
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { level: 1, name });
  }

  getStop(name: 'Pickup' | 'Destination' | 'Session'): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async fillFields(
    values: Record<string, string>,
    scope: Page | Locator = this.page,
  ): Promise<void> {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label, scope).fill(value);
    }
  }

  async fillRide(overrides: Record<string, string> = {}): Promise<void> {
    await this.fillFields({ ...RIDE_FIELDS, ...overrides });
    await this.fillFields(
      { Area: 'Maryvale, Phoenix', Coordinates: '33.4942° N, 112.1710° W' },
      this.getStop('Pickup'),
    );
    await this.fillFields(
      { Area: 'Midtown, Phoenix', Coordinates: '33.4870, -112.0700' },
      this.getStop('Destination'),
    );
  }

  /** Returns the new appointment's id. */
  async sendOffer(): Promise<string> {
    await this.getButton('Send offer').click();
    await expect(this.getCard('Bids')).toBeVisible();
    return this.getRecordId();
  }

  getRecordId(): string {
    return this.page.url().slice(this.page.url().lastIndexOf('/') + 1);
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.getButton('Sign in').click();
  }

  async saveNewPassword(password: string): Promise<void> {
    await this.getField('New password').fill(password);
    await this.getButton('Save password').click();
  }

  async chooseAction(name: string): Promise<void> {
    await this.getButton('Actions').click();
    await this.page.getByRole('menuitem', { name }).click();
  }

  /** Fills the open dialog, submits it, and returns once it has closed. */
  async submitDialog(
    buttonName: string | RegExp,
    values: Record<string, string> = {},
  ): Promise<void> {
    await this.fillFields(values, this.dialog);
    await this.getButton(buttonName, this.dialog).click();
    await expect(this.dialog).toBeHidden();
  }

  async submitOnboarding(companyName: string): Promise<void> {
    await this.fillFields({
      'Company name': companyName,
      'Contact name': 'Noor Haddad',
      Phone: '602.555.0142',
    });
    await this.page.getByRole('checkbox', { name: 'Transport' }).check();
    await this.page.getByLabel('Add documents').setInputFiles(PDF_FILE);
    await expect(this.getButton(`Remove ${PDF_FILE.name}`)).toBeVisible();
    await this.getButton('Submit for review').click();
    await expect(this.page.getByText('Submitted for review')).toBeVisible();
  }
}
