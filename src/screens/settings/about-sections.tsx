import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';
import { text } from '@/localization';

const words = text.settings;

export function AboutSections(): ReactElement {
  const { system } = useLogbook();
  const { run } = useAction();

  return (
    <>
      <Section label={words.help}>
        <RowGroup>
          <ActionRow
            title={words.support}
            detail={words.supportDetail}
            endIcon="external"
            onPress={() => run(() => system.contactSupport())}
          />
        </RowGroup>
      </Section>
      <Section label={words.privacy}>
        {words.privacyDetails.map((paragraph) => (
          <Hint key={paragraph}>{paragraph}</Hint>
        ))}
      </Section>
      <Section label={words.about}>
        <RowGroup>
          {Object.values(text.common.links).map(({ label, url }) => (
            <ActionRow
              key={url}
              title={label}
              endIcon="external"
              onPress={() => run(() => system.openLink(url))}
            />
          ))}
        </RowGroup>
        <Hint>{words.credits}</Hint>
      </Section>
      <Hint centered>{words.version(system.appVersion)}</Hint>
    </>
  );
}
