import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { space } from '@/styles';

import { styles } from './notices.styles';

function drawNotice({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const failed = type === 'error';
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.notice}>
      <Icon name={failed ? 'alert' : 'check'} tone={failed ? 'danger' : 'success'} />
      <AppText variant="detail" style={styles.sentence}>
        {text1}
      </AppText>
    </View>
  );
}

const config = { success: drawNotice, error: drawNotice };

/** Where `notify` shows its sentences. Taps pass through to what is under them. */
export function Notices(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.area}>
      <Toast config={config} topOffset={top + space.md} swipeable={false} />
    </View>
  );
}
