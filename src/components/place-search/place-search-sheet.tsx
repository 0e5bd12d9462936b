import type { Place } from '@skykept/core';
import type { ReactElement } from 'react';

import { Overlay } from '@/components/overlay/overlay';
import { Sheet } from '@/components/sheet/sheet';
import { useLogbook } from '@/hooks/use-app';
import { text } from '@/localization';

import { PlaceSearch } from './place-search';

interface Props {
  onPick(place: Place): void | Promise<void>;
  onClose(): void;
}

export function PlaceSearchSheet({ onPick, onClose }: Props): ReactElement {
  const { places } = useLogbook();

  async function pick(place: Place): Promise<void> {
    await places.remember(place);
    await onPick(place);
    onClose();
  }

  return (
    <Overlay>
      <Sheet tall title={text.places.searchTitle} onClose={onClose}>
        <PlaceSearch onPick={pick} />
      </Sheet>
    </Overlay>
  );
}
