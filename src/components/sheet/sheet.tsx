import { useMemo } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { IconButton } from '@/components/button/icon-button';
import { Backdrop } from '@/components/overlay/backdrop';
import { ScrollArea } from '@/components/scroll-area/scroll-area';
import { useMotion } from '@/hooks/use-motion';
import { text } from '@/localization';
import { space } from '@/styles';

import { styles } from './sheet.styles';
import { useDragDown } from './use-drag-down';

interface Props extends ComponentProps<typeof ScrollArea> {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Takes all the height, so that content which comes and goes does not move the sheet. */
  tall?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({ title, subtitle, onClose, tall, footer, ...body }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const entrance = useMotion('enter');
  const drag = useDragDown(onClose);
  const translateY = useMemo(
    () =>
      Animated.add(
        entrance.interpolate({ inputRange: [0, 1], outputRange: [160, 0] }),
        drag.distance,
      ),
    [entrance, drag.distance],
  );

  return (
    <View style={styles.screen}>
      <Backdrop onClose={onClose} />
      {/* Android draws edge to edge and no longer resizes for the keyboard, so it needs this too. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dock, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            tall && styles.tall,
            { opacity: entrance, paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header} {...drag.handlers}>
            <View style={styles.grabber} />
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? <Hint numberOfLines={2}>{subtitle}</Hint> : null}
            </View>
            <IconButton icon="close" label={text.common.close} onPress={onClose} />
          </View>
          <ScrollArea {...body} />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
