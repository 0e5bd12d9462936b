import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner/banner';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './day-list.styles';

export function OfflineBanner({ onRetry }: { onRetry(): void }): ReactElement | null {
  const { online, backendDown } = useStore('connection', (state) => state);
  if (online && !backendDown) return null;
  return (
    <View style={styles.item}>
      <Banner
        title={text.dayList.offline}
        detail={online ? text.dayList.backendDown : undefined}
        action={online ? { label: text.common.retry, onPress: onRetry } : undefined}
      />
    </View>
  );
}
