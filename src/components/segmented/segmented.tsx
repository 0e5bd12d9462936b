import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Touchable } from '@/components/touchable/touchable';

import { styles } from './segmented.styles';

interface Props<Value extends string> {
  label: string;
  /** Each value's words, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <AppText centered variant="strong" tone={option === value ? 'text' : 'textSecondary'}>
            {options[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
