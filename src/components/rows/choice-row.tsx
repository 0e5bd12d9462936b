import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { colors } from '@/styles';

import { RowWords, spokenWording } from './row-words';
import type { Wording } from './row-words';
import { styles } from './rows.styles';

interface Props extends Wording {
  chosen: boolean;
  swatch?: string;
  busy?: boolean;
  onPress(): void;
}

export function ChoiceRow({ chosen, swatch, busy, onPress, ...wording }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={spokenWording(wording)}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={styles.row}
    >
      {swatch ? <View style={[styles.swatch, { backgroundColor: swatch }]} /> : null}
      <RowWords {...wording} />
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <View style={[styles.mark, chosen && styles.markChosen]}>
          {chosen && <Icon name="check" size={14} />}
        </View>
      )}
    </Touchable>
  );
}
