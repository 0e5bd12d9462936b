import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';
import type { Job } from '@/store';

import { styles } from './work-progress.styles';

interface Props {
  /** Every job, unless given. */
  jobs?: Job[];
  style?: StyleProp<ViewStyle>;
}

/** How far the logbook's long work has come. */
export function WorkProgress({ jobs, style }: Props): ReactElement | null {
  const progress = useStore('activity', (state) => state.progress);
  if (!progress || (jobs && !jobs.includes(progress.job))) return null;

  const { job, done, total } = progress;
  const counted = text.common.progress(done, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text.common.jobs[job]}
      aria-valuetext={counted}
      style={[styles.progress, style]}
    >
      <View style={styles.words}>
        <AppText variant="detail">{text.common.jobs[job]}</AppText>
        <Hint>{counted}</Hint>
      </View>
      {total !== null && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
        </View>
      )}
    </View>
  );
}
