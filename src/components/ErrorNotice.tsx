import { useErrorText } from '../hooks/useErrorText';
import { Notice } from './Notice';

/** Explains a failed request. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const getErrorText = useErrorText();
  return error && <Notice tone="danger" message={getErrorText(error)} />;
}
