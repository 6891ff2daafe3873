import { useMutation } from '@tanstack/react-query';
import { describeError } from '../api/errors';
import { useShowToast } from '../components/Toast';
import { MINUTE_MS } from '../utils/calendar';

/** Saves a file whose request needs the access token, which a plain link cannot send. */
export function useFileDownload(
  fileName: string,
  fetchFile: () => Promise<Blob>,
) {
  const showToast = useShowToast();
  return useMutation({
    mutationFn: fetchFile,
    onSuccess(blob) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    },
    onError: error =>
      showToast({ message: describeError(error), isError: true }),
  });
}
