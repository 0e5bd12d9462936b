import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { styles } from './card.styles';

interface Props extends ViewProps {
  variant: 'hero' | 'pill' | 'row';
}

export function Card({ variant, style, ...rest }: Props): ReactElement {
  return <View style={[styles.card, styles[variant], style]} {...rest} />;
}
