import { useQueryClient } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import { SignInFlow } from './SignInFlow';

export function SignInPage() {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const { state } = useLocation();

  function openReturnPath() {
    queryClient.removeQueries();
    void navigate(state?.returnPath ?? '/', { replace: true });
  }

  return <SignInFlow onSignedIn={openReturnPath} />;
}
