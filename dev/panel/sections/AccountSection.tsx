import { useState } from 'react';
import { useStore } from 'zustand';

import { logins } from '../../accounts';
import type { AccountName } from '../../accounts';
import { SelectField } from '../fields';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';
import { useAction } from '../useAction';

const ACCOUNTS: [AccountName, string][] = [
  ['provider', 'Provider'],
  ['competingProvider', 'Competing provider'],
  ['newProvider', 'New provider, no vehicles'],
  ['interpreter', 'Interpreter'],
  ['firstLoginAccount', 'First login'],
  ['notOnboardedAccount', 'Not onboarded'],
  ['suspendedProvider', 'Suspended'],
];

/** The server refuses these, and only the app's own form shows what follows. */
const REFUSED_ACCOUNTS: AccountName[] = [
  'firstLoginAccount',
  'notOnboardedAccount',
  'suspendedProvider',
];

export function AccountSection({ controls }: ControlsProps) {
  const provider = useStore(controls.sessionStore, state => state.provider);
  const [accountName, setAccountName] = useState<AccountName>('provider');
  const { runAction, ...status } = useAction();
  const credentials = logins[accountName];

  return (
    <Section
      title="Account"
      icon="account-outline"
      summary={provider?.companyName ?? 'Signed out'}
      {...status}
    >
      <div className="field">
        <SelectField
          label="Sign in as"
          options={ACCOUNTS}
          value={accountName}
          onChange={setAccountName}
        />
        {REFUSED_ACCOUNTS.includes(accountName) ? (
          <button
            disabled={!provider}
            onClick={() => runAction(controls.signOut)}
          >
            Sign out
          </button>
        ) : (
          <button
            className="primary"
            onClick={() => runAction(() => controls.signIn(credentials))}
          >
            Sign in
          </button>
        )}
      </div>
      <p className="hint">
        {REFUSED_ACCOUNTS.includes(accountName) && 'Type these into the app: '}
        <code>{credentials.email}</code> <code>{credentials.password}</code>
      </p>
    </Section>
  );
}
