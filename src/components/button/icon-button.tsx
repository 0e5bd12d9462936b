import type { ReactElement } from 'react';

import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';

import { styles } from './button.styles';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: 'outlined' | 'filled';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'filled',
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.square, styles[look]]}
    >
      <Icon name={icon} size={look === 'outlined' ? 22 : 18} />
    </Touchable>
  );
}
