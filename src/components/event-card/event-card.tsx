import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';

import { styles } from './event-card.styles';

interface Props {
  title?: string;
  notes: string;
}

/** An event, as a calendar app would show it. */
export function EventCard({ title, notes }: Props): ReactElement {
  return (
    <View accessible testID="event-card" style={styles.event}>
      <View style={styles.stripe} />
      <View style={styles.words}>
        {title ? <AppText variant="heading">{title}</AppText> : null}
        {notes ? <Hint numberOfLines={8}>{notes}</Hint> : null}
      </View>
    </View>
  );
}
