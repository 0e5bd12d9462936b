import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import type { Tone } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';

import { styles } from './rows.styles';

export interface Wording {
  title: string;
  detail?: string;
  tone?: Tone;
}

export function spokenWording({ title, detail }: Wording): string {
  return detail ? `${title}, ${detail}` : title;
}

export function RowWords({ title, detail, tone }: Wording): ReactElement {
  return (
    <View style={styles.words}>
      <AppText tone={tone}>{title}</AppText>
      {detail ? <Hint>{detail}</Hint> : null}
    </View>
  );
}
