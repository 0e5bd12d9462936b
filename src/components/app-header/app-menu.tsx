import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import type { IconName } from '@/components/icon/icon';
import { Backdrop } from '@/components/overlay/backdrop';
import { Overlay } from '@/components/overlay/overlay';
import { Touchable } from '@/components/touchable/touchable';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './app-header.styles';

interface Props {
  onRefresh(): void;
  onClose(): void;
}

interface Entry {
  label: string;
  icon: IconName;
  disabled?: boolean;
  open(): void;
}

export function AppMenu({ onRefresh, onClose }: Props): ReactElement {
  const { system } = useLogbook();
  const online = useStore('connection', (state) => state.online);
  const { run } = useAction();

  const entries: Entry[] = [
    { label: text.settings.title, icon: 'sliders', open: () => router.navigate('/settings') },
    { label: text.settings.support, icon: 'mail', open: () => run(() => system.contactSupport()) },
    { label: text.dayList.refresh, icon: 'refresh', open: onRefresh, disabled: !online },
  ];

  function choose(entry: Entry): void {
    onClose();
    entry.open();
  }

  return (
    <Overlay>
      <Backdrop onClose={onClose} />
      <SafeAreaView style={styles.menuArea}>
        <View
          role="menu"
          aria-label={text.dayList.menu}
          onAccessibilityEscape={onClose}
          style={styles.menu}
        >
          {entries.map((entry) => (
            <Touchable
              key={entry.icon}
              role="menuitem"
              disabled={entry.disabled}
              onPress={() => choose(entry)}
              style={styles.entry}
            >
              <Icon name={entry.icon} tone="accent" />
              <AppText>{entry.label}</AppText>
            </Touchable>
          ))}
        </View>
      </SafeAreaView>
    </Overlay>
  );
}
