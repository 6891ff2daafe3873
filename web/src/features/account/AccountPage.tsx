import {
  mdiLogout,
  mdiMonitor,
  mdiWeatherNight,
  mdiWhiteBalanceSunny,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError } from '../../api/errors';
import { useProfile } from '../../api/profile';
import { signOut } from '../../api/session';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { Dialog } from '../../components/Dialog';
import { ChoiceGroup } from '../../components/form/choices';
import { Page } from '../../components/Page';
import { useShowToast } from '../../components/Toast';
import { usePreferences } from '../../hooks/usePreferences';
import { NewPasswordForm } from '../auth/NewPasswordForm';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: mdiMonitor },
  { value: 'light', label: 'Light', icon: mdiWhiteBalanceSunny },
  { value: 'dark', label: 'Dark', icon: mdiWeatherNight },
] as const;

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
] as const;

export function AccountPage() {
  const { name, email, company } = useProfile();
  const { theme, distanceUnit, updatePreferences } = usePreferences();
  const showToast = useShowToast();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onError: error =>
      showToast({
        message: `You’re still signed in. ${describeError(error)}`,
        isError: true,
      }),
  });

  function finishPasswordChange() {
    setIsChangingPassword(false);
    showToast({
      message: 'Password changed. Your other sessions are signed out.',
    });
  }

  return (
    <Page
      title="Your account"
      subtitle="Sign-in and display settings"
      actions={
        <Button
          icon={mdiLogout}
          isPending={signOutMutation.isPending}
          onClick={() => signOutMutation.mutate()}
        >
          Sign out
        </Button>
      }
    >
      <div className="columns">
        <div className="stack">
          <Card
            title="Sign-in"
            actions={
              <Button size="small" onClick={() => setIsChangingPassword(true)}>
                Change password
              </Button>
            }
          >
            <DetailList details={{ Name: name, 'E-mail': email }} />
          </Card>
          <Card title="Display">
            <ChoiceGroup
              label="Theme"
              type="radio"
              options={THEME_OPTIONS}
              selectedValues={[theme]}
              onSelect={value => updatePreferences({ theme: value })}
            />
            <ChoiceGroup
              label="Distances"
              type="radio"
              options={UNIT_OPTIONS}
              selectedValues={[distanceUnit]}
              onSelect={value => updatePreferences({ distanceUnit: value })}
            />
          </Card>
        </div>
        <Card title="Company">
          <DetailList
            details={{
              Name: company.name,
              Dispatch: company.dispatchPhone,
              'Time zone': company.timeZone,
            }}
          />
        </Card>
      </div>
      {isChangingPassword && (
        <Dialog
          title="Change password"
          onClose={() => setIsChangingPassword(false)}
        >
          <NewPasswordForm email={email} onChanged={finishPasswordChange} />
        </Dialog>
      )}
    </Page>
  );
}
