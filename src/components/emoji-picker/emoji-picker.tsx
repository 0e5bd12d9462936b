import { EMOJI_PALETTE, LIMITS } from '@skykept/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/app-text/emoji';
import { Hint } from '@/components/app-text/hint';
import { Icon } from '@/components/icon/icon';
import { FieldError } from '@/components/text-field/field-error';
import { Touchable } from '@/components/touchable/touchable';
import { text } from '@/localization';

import { emojiName } from './emoji-name';
import { styles } from './emoji-picker.styles';

interface Props {
  emojis: string[];
  error?: string;
  onChange(emojis: string[]): void;
}

export function EmojiPicker({ emojis, error, onChange }: Props): ReactElement {
  const slots = Array.from({ length: LIMITS.maxEmojis }, (_, slot) => emojis[slot]);
  return (
    <View style={styles.picker}>
      <Hint>{text.daySheet.emojis}</Hint>
      <View style={styles.slots}>
        {slots.map((emoji, slot) =>
          emoji ? (
            <Touchable
              key={slot}
              aria-label={text.daySheet.removeEmoji(emojiName(emoji))}
              onPress={() => onChange(emojis.filter((_, index) => index !== slot))}
              style={[styles.slot, styles.taken]}
            >
              <Emoji size={28}>{emoji}</Emoji>
              <View style={styles.remove}>
                <Icon name="close" size={12} tone="textSecondary" />
              </View>
            </Touchable>
          ) : (
            <View key={slot} style={styles.slot} />
          ),
        )}
      </View>
      <FieldError error={error} />
      <View style={styles.palette}>
        {EMOJI_PALETTE.map(({ emoji, name }) => (
          <Touchable
            key={emoji}
            aria-label={text.daySheet.addEmoji(name)}
            disabled={emojis.length >= LIMITS.maxEmojis}
            onPress={() => onChange([...emojis, emoji])}
            style={styles.key}
          >
            <Emoji size={26}>{emoji}</Emoji>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
