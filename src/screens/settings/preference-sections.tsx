import { NEW_DAY_RULES } from '@skykept/core';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { notify } from '@/components/notices/notify';
import { ChoiceRow } from '@/components/rows/choice-row';
import { RowGroup } from '@/components/rows/row-group';
import { SwitchRow } from '@/components/rows/switch-row';
import { Section } from '@/components/section/section';
import { Segmented } from '@/components/segmented/segmented';
import { failureSentence } from '@/hooks/failure-sentence';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';
import type { Preferences } from '@/logbook';

const words = text.settings;

export function PreferenceSections(): ReactElement {
  const { settings } = useLogbook();
  const current = useStore('settings', (state) => state.settings);

  // Not `useAction`, which would drop the second of two quick changes.
  function change(preferences: Partial<Preferences>): void {
    settings.change(preferences).catch((error: unknown) => notify.problem(failureSentence(error)));
  }

  return (
    <>
      <Section label={words.rule}>
        <RowGroup role="radiogroup" aria-label={words.rule}>
          {NEW_DAY_RULES.map((newDayRule) => (
            <ChoiceRow
              key={newDayRule}
              {...words.rules[newDayRule]}
              chosen={newDayRule === current.newDayRule}
              onPress={() => change({ newDayRule })}
            />
          ))}
        </RowGroup>
        <Hint>{words.ruleDetail}</Hint>
      </Section>
      <Section label={words.units}>
        <Segmented
          label={words.temperature}
          options={words.tempUnits}
          value={current.tempUnit}
          onChange={(tempUnit) => change({ tempUnit })}
        />
        <Segmented
          label={words.precipitation}
          options={words.precipUnits}
          value={current.precipUnit}
          onChange={(precipUnit) => change({ precipUnit })}
        />
      </Section>
      <Section label={words.details}>
        <RowGroup>
          <SwitchRow
            title={words.includePrecip}
            detail={words.includePrecipDetail}
            value={current.includePrecip}
            onChange={(includePrecip) => change({ includePrecip })}
          />
          <SwitchRow
            title={words.includeWind}
            detail={words.includeWindDetail}
            value={current.includeWind}
            onChange={(includeWind) => change({ includeWind })}
          />
        </RowGroup>
        <Hint>{words.rewriteDetail}</Hint>
      </Section>
    </>
  );
}
