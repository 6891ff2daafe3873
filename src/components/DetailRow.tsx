import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <SplitRow>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </SplitRow>
  );
}
