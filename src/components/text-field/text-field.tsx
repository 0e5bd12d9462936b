import { useEffect, useRef } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, TextInput as NativeInput, ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Hint } from '@/components/app-text/hint';

import { FieldError } from './field-error';
import { styles } from './text-field.styles';

interface Props extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'style' | 'ref'
> {
  label: string;
  /** For a field that stands alone under a heading of the same words. */
  labelHidden?: boolean;
  error?: string | null;
  /** Each new number above zero brings the field into view, ready for typing. */
  focusRequest?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  labelHidden,
  error,
  focusRequest,
  style,
  ...rest
}: Props): ReactElement {
  const input = useRef<NativeInput>(null);

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  return (
    <View style={[styles.field, style]}>
      {!labelHidden && <Hint aria-hidden>{label}</Hint>}
      <TextInput
        ref={input}
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        keyboardAppearance="dark"
        outlineStyle={styles.outline}
        style={rest.multiline ? styles.lines : styles.line}
        contentStyle={rest.multiline && styles.linesContent}
        {...rest}
      />
      <FieldError error={error} />
    </View>
  );
}
