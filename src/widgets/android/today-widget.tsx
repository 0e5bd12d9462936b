import { utcMidnight } from '@skykept/core';
import type { IsoDate, WidgetEntry, WidgetSnapshot } from '@skykept/core';
import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { FlexWidgetProps } from 'react-native-android-widget';

import { todayLink } from '../today-link';
import { card, text } from './today-widget.styles';

const NO_DAY_YET = { headline: 'No weather yet', advice: 'Open Skykept to add today.' };
const RAN_OUT = { headline: 'Out of date', advice: 'Open Skykept to catch up.' };

const ONE_LINE = { maxLines: 1, truncate: 'END' } as const;

/** The entry's date, never the word "Today": Android may redraw the widget well after midnight. */
function dateLabel(date: IsoDate): string {
  const parts = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  return new Date(utcMidnight(date)).toLocaleDateString(undefined, parts);
}

function Card(props: Pick<FlexWidgetProps, 'accessibilityLabel' | 'children'>): JSX.Element {
  const link = { uri: todayLink() };
  return <FlexWidget style={card} clickAction="OPEN_URI" clickActionData={link} {...props} />;
}

function Weather({ date, emojis, high, low, place, spoken, sample }: WidgetEntry): JSX.Element {
  return (
    <Card accessibilityLabel={`${dateLabel(date)}. ${spoken}`}>
      <TextWidget text={dateLabel(date)} style={text.caption} {...ONE_LINE} />
      <TextWidget text={emojis} style={text.emojis} allowFontScaling={false} {...ONE_LINE} />
      <FlexWidget>
        <TextWidget
          text={`${high}/${low}`}
          style={text.temperatures}
          allowFontScaling={false}
          {...ONE_LINE}
        />
        {place !== '' && <TextWidget text={place} style={text.detail} {...ONE_LINE} />}
        {sample && <TextWidget text="Sample weather" style={text.caption} {...ONE_LINE} />}
      </FlexWidget>
    </Card>
  );
}

function Notice({ headline, advice }: typeof RAN_OUT): JSX.Element {
  return (
    <Card accessibilityLabel={`${headline}. ${advice}`}>
      <TextWidget text="Skykept" style={text.caption} />
      <FlexWidget>
        <TextWidget text={headline} style={text.headline} />
        <TextWidget text={advice} style={text.detail} />
      </FlexWidget>
    </Card>
  );
}

export function TodayWidget(props: { snapshot: WidgetSnapshot; today: IsoDate }): JSX.Element {
  const { snapshot, today } = props;
  const entry = snapshot.entries.find(({ date }) => date === today);
  if (entry) return <Weather {...entry} />;
  return <Notice {...(snapshot.entries.some(({ date }) => date < today) ? RAN_OUT : NO_DAY_YET)} />;
}
