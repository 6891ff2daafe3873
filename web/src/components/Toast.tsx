import { mdiAlertCircleOutline, mdiCheckCircle } from '@mdi/js';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Icon } from './Icon';
import './Toast.css';

interface Toast {
  message: string;
  isError?: boolean;
}

const TOAST_DURATION_MS = 5000;
const ToastContext = createContext((_toast: Toast) => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div className="toast-region" aria-live="polite">
        {toast && (
          <p className="toast">
            <Icon
              path={toast.isError ? mdiAlertCircleOutline : mdiCheckCircle}
            />
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}

export function useShowToast() {
  return useContext(ToastContext);
}
