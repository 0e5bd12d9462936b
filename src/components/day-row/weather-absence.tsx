import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Skeleton } from '@/components/skeleton/skeleton';
import type { NoWeather } from '@/hooks/use-no-weather';

interface Props extends NoWeather {
  large?: boolean;
}

/** Takes the place of a day's weather on its card. */
export function WeatherAbsence({ loading, title, detail, large }: Props): ReactElement {
  if (loading) return <Skeleton widths={['45%', '85%']} height={large ? 44 : 18} label={title} />;
  return (
    <View>
      <AppText variant={large ? 'heading' : 'strong'}>{title}</AppText>
      <AppText variant="detail">{detail}</AppText>
    </View>
  );
}
