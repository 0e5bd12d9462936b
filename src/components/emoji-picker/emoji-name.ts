import { EMOJI_PALETTE } from '@skykept/core';

export function emojiName(emoji: string): string {
  return EMOJI_PALETTE.find((entry) => entry.emoji === emoji)?.name ?? emoji;
}
