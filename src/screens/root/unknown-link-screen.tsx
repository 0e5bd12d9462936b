import type { ReactElement } from 'react';

import { Button } from '@/components/button/button';
import { Message } from '@/components/message/message';
import { Sheet } from '@/components/sheet/sheet';
import { text } from '@/localization';
import { router } from 'expo-router';

const words = text.common;

function showList(): void {
  router.dismissTo('/');
}

export function UnknownLinkScreen(): ReactElement {
  return (
    <Sheet title={words.unknownLinkTitle} onClose={showList}>
      <Message icon="search" detail={words.unknownLinkDetail}>
        <Button label={words.toList} onPress={showList} />
      </Message>
    </Sheet>
  );
}
