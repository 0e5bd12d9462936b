import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';
import { colors } from '@/styles';

import { styles } from './button.styles';

const KINDS = {
  primary: { mode: 'contained', tone: 'text' },
  secondary: { mode: 'outlined', tone: 'text' },
  danger: { mode: 'outlined', tone: 'danger' },
  quiet: { mode: 'text', tone: 'accent' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const { mode, tone } = KINDS[kind];
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      buttonColor={kind === 'primary' ? colors.cardTop : undefined}
      textColor={colors[tone]}
      icon={icon && (() => <Icon name={icon} size={18} tone={disabled ? 'textSecondary' : tone} />)}
      loading={busy}
      disabled={disabled}
      onPress={() => onPress()}
      // Paper keeps a label to one line, and beyond this the longest would be cut.
      maxFontSizeMultiplier={1.35}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}
