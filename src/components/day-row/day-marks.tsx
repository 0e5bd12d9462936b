import { SAMPLE_LINE } from '@skykept/core';
import type { DayRecord } from '@skykept/core';
import type { ReactElement } from 'react';

import { Badge } from '@/components/badge/badge';
import { text } from '@/localization';

export function DayMarks({ record }: { record: DayRecord }): ReactElement {
  return (
    <>
      {record.source === 'custom' && <Badge icon="pencil" label={text.dayList.custom} />}
      {record.userNote !== '' && <Badge icon="note" label={text.dayList.note} />}
      {record.weather?.sample && <Badge label={SAMPLE_LINE} />}
    </>
  );
}
