import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';

export function FieldError({ error }: { error?: string | null }): ReactElement | null {
  if (!error) return null;
  return (
    <AppText role="alert" variant="detail" tone="danger">
      {error}
    </AppText>
  );
}
