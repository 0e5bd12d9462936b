import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { IconButton } from '@/components/button/icon-button';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './app-header.styles';
import { AppMenu } from './app-menu';

interface Props {
  refreshing: boolean;
  onJump(): void;
  onAuthorize(): void;
  onRefresh(): void;
}

export function AppHeader({ refreshing, onJump, onAuthorize, onRefresh }: Props): ReactElement {
  const home = useStore('settings', (state) => state.defaultLocation?.name);
  const needsAccess = useStore('calendar', ({ access }) => access !== null && access !== 'granted');
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <View style={styles.header}>
      {!needsAccess && (
        <IconButton look="outlined" icon="calendar" label={text.dayList.jump} onPress={onJump} />
      )}
      <View style={[styles.titles, !needsAccess && styles.centred]}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {text.common.appName}
        </AppText>
        <View style={styles.place}>
          <Icon name={refreshing ? 'refresh' : 'pin'} size={14} tone="textSecondary" />
          <Hint numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.placeName}>
            {refreshing ? text.dayList.refreshing : home}
          </Hint>
        </View>
      </View>
      {needsAccess && (
        <Touchable onPress={() => onAuthorize()} style={styles.authorize}>
          <AppText
            centered
            variant="caption"
            tone="ground"
            maxFontSizeMultiplier={1.2}
            style={styles.authorizeLabel}
          >
            {text.calendar.authorize}
          </AppText>
        </Touchable>
      )}
      <IconButton
        look="outlined"
        icon="menu"
        label={text.dayList.menu}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && <AppMenu onRefresh={onRefresh} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
