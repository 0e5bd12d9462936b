import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <AppText role="alert" variant="detail" tone="danger">
      {error}
    </AppText>
  );
}
