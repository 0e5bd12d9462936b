import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Touchable } from '@/components/touchable/touchable';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';

import { styles } from './credit-link.styles';

export function CreditLink({ label, url }: { label: string; url: string }): ReactElement {
  const { system } = useLogbook();
  const { run } = useAction();
  return (
    <Touchable role="link" onPress={() => run(() => system.openLink(url))} style={styles.link}>
      <Hint centered variant="caption" style={styles.label}>
        {label}
      </Hint>
    </Touchable>
  );
}
