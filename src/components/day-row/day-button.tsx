import type { IsoDate } from '@skykept/core';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/components/touchable/touchable';

interface Props extends Pick<ViewProps, 'children' | 'style'> {
  date: IsoDate;
  spoken: string;
  onOpen(date: IsoDate): void;
}

/** A day's emoji, figures and badges are one picture, and `spoken` is the sentence that tells it. */
export function DayButton({ date, spoken, onOpen, ...picture }: Props): ReactElement {
  // A browser names the button by its content. A phone reads the button's own label.
  const inBrowser = Platform.OS === 'web';
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={inBrowser ? undefined : spoken}
      onPress={() => onOpen(date)}
    >
      <View {...(inBrowser && { role: 'img', 'aria-label': spoken })} {...picture} />
    </Touchable>
  );
}
