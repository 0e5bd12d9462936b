import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';

import { styles } from './message.styles';

interface Props {
  icon: IconName;
  title?: string;
  detail: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Says why there is nothing to show. */
export function Message({ icon, title, detail, children }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.message}>
      <View style={styles.emblem}>
        <Icon name={icon} size={26} tone="accent" />
      </View>
      {title ? (
        <AppText centered variant="heading">
          {title}
        </AppText>
      ) : null}
      <Hint centered>{detail}</Hint>
      {children ? <View style={styles.next}>{children}</View> : null}
    </View>
  );
}
