import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { CreditLink } from '@/components/credit-link/credit-link';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './day-list.styles';

const words = text.dayList;

export function LoadLater(): ReactElement {
  const { list } = useLogbook();
  const { run, busy } = useAction();
  return (
    <View style={styles.item}>
      <Button
        kind="secondary"
        label={words.loadLater}
        busy={busy}
        onPress={() => run(() => list.loadLater())}
      />
    </View>
  );
}

/** Pages through the saved days, and offers to add older ones when they run out. */
export function ListEnd(): ReactElement {
  const { list, days } = useLogbook();
  const hasEarlier = useStore('dayList', (state) => state.hasEarlier);
  const oldest = useStore('dayList', (state) => state.oldest);
  const online = useStore('connection', (state) => state.online);
  const { run, busy } = useAction();

  return (
    <View style={styles.end}>
      {hasEarlier && (
        <Button
          kind="secondary"
          label={words.loadEarlier}
          busy={busy}
          onPress={() => run(() => list.loadEarlier())}
        />
      )}
      {!hasEarlier && oldest !== null && (
        <>
          <Hint centered>{words.logStart(oldest)}</Hint>
          <Button
            kind="secondary"
            icon="plus"
            label={words.addEarlier}
            busy={busy}
            disabled={!online}
            onPress={() => run(() => days.addEarlier())}
          />
        </>
      )}
      <CreditLink {...text.common.links.weather} />
    </View>
  );
}
