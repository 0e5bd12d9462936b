import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { colors } from '@/styles';

import { RowWords, spokenWording } from './row-words';
import type { Wording } from './row-words';
import { styles } from './rows.styles';

interface Props extends Wording {
  icon?: IconName;
  endIcon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ActionRow({
  icon,
  endIcon = 'right',
  busy,
  disabled,
  onPress,
  ...wording
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={spokenWording(wording)}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone="accent" />}
      <RowWords {...wording} />
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={endIcon} size={16} tone="textSecondary" />
      )}
    </Touchable>
  );
}
