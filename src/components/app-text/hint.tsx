import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './app-text';

/** A quiet line of explanation. Not for cards, where its colour is too faint. */
export function Hint(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="detail" tone="textSecondary" {...props} />;
}
