import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Touchable } from '@/components/touchable/touchable';
import { colors } from '@/styles';

import { RowWords } from './row-words';
import type { Wording } from './row-words';
import { styles } from './rows.styles';

interface Props extends Wording {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, ...wording }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={wording.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...wording} />
      <View aria-hidden style={styles.switch} {...Platform.select({ web: { inert: true } })}>
        <Switch
          value={value}
          color={colors.text}
          thumbColor={colors.text}
          trackColor={{ false: colors.well, true: colors.cardTop }}
          ios_backgroundColor={colors.well}
        />
      </View>
    </Touchable>
  );
}
