import type { ReactNode } from 'react';

import { Banner } from '@/components/banner/banner';
import { Skeleton } from '@/components/skeleton/skeleton';
import type { Loaded } from '@/hooks/use-loaded';
import { text } from '@/localization';

interface Props<Value> {
  loaded: Loaded<Value>;
  failureTitle?: string;
  children(value: Value): ReactNode;
}

/** A skeleton, then the content, or why it failed with a way to try again. */
export function WhenLoaded<Value>({ loaded, failureTitle, children }: Props<Value>): ReactNode {
  if (loaded.status === 'ready') return children(loaded.value);
  if (loaded.status === 'loading') return <Skeleton />;
  return (
    <Banner
      tone="danger"
      title={failureTitle}
      detail={loaded.message}
      action={{ label: text.common.retry, onPress: loaded.reload }}
    />
  );
}
