import { expect } from '@playwright/test';

import type { DevApi } from '../../dev/serverApi/devApi';

const ONBOARDING_PATH_PATTERN = /\/portal(\/onboarding#token=\S+)/;
export const TEMPORARY_PASSWORD_PATTERN = /temporary password:\s*(\S+)/i;

/** Waits for an e-mail to `address` that matches `pattern`, and returns its first group. */
async function readFromEmail(
  devApi: DevApi,
  address: string,
  pattern: RegExp,
): Promise<string> {
  let value = '';
  await expect(async () => {
    await devApi.runJobs();
    const emails = await devApi.getEmails();
    const body = emails.find(
      email => email.to === address && pattern.test(email.body),
    )?.body;
    value = pattern.exec(body ?? '')?.[1] ?? '';
    expect(value).not.toBe('');
  }).toPass();
  return value;
}

export function readOnboardingPath(devApi: DevApi, address: string) {
  return readFromEmail(devApi, address, ONBOARDING_PATH_PATTERN);
}

export function readTemporaryPassword(devApi: DevApi, address: string) {
  return readFromEmail(devApi, address, TEMPORARY_PASSWORD_PATTERN);
}
