import { Icon } from '../../components/Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      color={isSelected ? 'primary' : 'textSecondary'}
      size={24}
    />
  );
}
