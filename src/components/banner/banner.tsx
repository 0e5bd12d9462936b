import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';

import { styles } from './banner.styles';

interface Props {
  title?: string;
  detail?: string;
  tone?: 'warning' | 'danger' | 'accent';
  action?: { label: string; onPress(): void };
}

/** Trouble that lasts, and the way out of it. */
export function Banner({ title, detail, tone = 'warning', action }: Props): ReactElement {
  useAnnouncement(tone === 'accent' ? null : (title ?? detail));
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.banner}>
      <Icon name="alert" tone={tone} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="detail" style={styles.emphasis}>
            {title}
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="detail" tone={title ? 'textSecondary' : 'text'}>
            {detail}
          </AppText>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="detail" tone={tone} style={styles.emphasis}>
              {action.label}
            </AppText>
            <Icon name="right" size={14} tone={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
