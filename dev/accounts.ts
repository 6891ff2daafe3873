import logins from './logins.json';

export { logins };

export type AccountName = keyof typeof logins;

export interface Credentials {
  email: string;
  password: string;
}

/** A seeded account's name, or the credentials of any account. */
export type Account = AccountName | Credentials;

export function getCredentials(account: Account): Credentials {
  return typeof account === 'string' ? logins[account] : account;
}
