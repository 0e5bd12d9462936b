import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';

import { styles } from './points.styles';

/** What Skykept does: a sentence beside each icon. */
export function Points({ points }: { points: Partial<Record<IconName, string>> }): ReactElement {
  return (
    <View style={styles.points}>
      {Object.entries(points).map(([icon, sentence]) => (
        <View key={icon} style={styles.point}>
          <View style={styles.tile}>
            <Icon name={icon as IconName} tone="accent" />
          </View>
          <AppText style={styles.sentence}>{sentence}</AppText>
        </View>
      ))}
    </View>
  );
}
