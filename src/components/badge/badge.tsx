import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';

import { styles } from './badge.styles';

interface Props {
  label: string;
  icon?: IconName;
  /** Stands out, so that a trip can be seen while scrolling. */
  bright?: boolean;
}

export function Badge({ label, icon, bright }: Props): ReactElement {
  const tone = bright ? 'ground' : 'text';
  return (
    <View style={[styles.badge, bright && styles.bright]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" tone={tone} numberOfLines={bright ? 1 : 2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
