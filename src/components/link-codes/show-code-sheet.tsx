import { useCallback } from 'react';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { notify } from '@/components/notices/notify';
import { Section } from '@/components/section/section';
import { Sheet } from '@/components/sheet/sheet';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useLogbook } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import { clockTime, text } from '@/localization';

import { styles } from './link-codes.styles';
import { useJoinWatch } from './use-join-watch';

const words = text.devices;

export function ShowCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { devices } = useLogbook();
  const loaded = useLoaded(useCallback(() => devices.createLinkCode(), [devices]));
  useJoinWatch(() => {
    notify.done(words.linkDone);
    onClose();
  });

  return (
    <Sheet
      title={words.codeTitle}
      onClose={onClose}
      footer={<Button label={text.common.done} onPress={onClose} />}
    >
      <WhenLoaded loaded={loaded}>
        {({ code, expiresAt }) => (
          <Section>
            <AppText>{words.codeDetail}</AppText>
            <AppText centered selectable testID="link-code" variant="headline" style={styles.code}>
              {code.replace(/\w{4}\B/g, '$& ')}
            </AppText>
            <Hint>{words.codeExpiry(clockTime(expiresAt))}</Hint>
            <Button kind="quiet" icon="refresh" label={words.newCode} onPress={loaded.reload} />
          </Section>
        )}
      </WhenLoaded>
    </Sheet>
  );
}
