import { useStore } from 'zustand';

import type { DeviceStore } from './deviceStore';
import { LockScreen } from './LockScreen';
import { PermissionPrompt } from './PermissionPrompt';
import { StatusBar } from './StatusBar';
import './systemUi.css';

interface SystemUiProps {
  device: DeviceStore;
  hasStatusBar: boolean;
  onOpenNotification(notificationId: string): void;
}

/** What the operating system draws over the app. */
export function SystemUi({
  device,
  hasStatusBar,
  onOpenNotification,
}: SystemUiProps) {
  const state = useStore(device);
  return (
    <>
      {state.permissionPrompt && (
        <PermissionPrompt
          prompt={state.permissionPrompt}
          onAnswer={locationPermission =>
            device.setState({ locationPermission, permissionPrompt: null })
          }
        />
      )}
      {!state.isInForeground && (
        <LockScreen
          state={state}
          onOpenApp={() => device.setState({ isInForeground: true })}
          onOpenNotification={onOpenNotification}
        />
      )}
      {hasStatusBar && <StatusBar state={state} />}
    </>
  );
}
