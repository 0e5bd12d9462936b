import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './today-card.styles';

export function BackHomeButton({ onPress }: { onPress(): void }): ReactElement {
  const home = useStore('settings', (state) => state.defaultLocation?.name ?? '');
  return (
    <Touchable onPress={() => onPress()} style={styles.backHome}>
      <AppText variant="strong" numberOfLines={2} style={styles.shrinking}>
        {text.places.backIn(home)}
      </AppText>
      <Icon name="right" size={16} />
    </Touchable>
  );
}
