import { gustUnitOf } from '@skykept/core';
import type { CustomFields } from '@skykept/core';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Hint } from '@/components/app-text/hint';
import { EmojiPicker } from '@/components/emoji-picker/emoji-picker';
import { Section } from '@/components/section/section';
import { Segmented } from '@/components/segmented/segmented';
import { TextField } from '@/components/text-field/text-field';
import { text } from '@/localization';

import { styles } from './day-sheet.styles';
import type { DayEditor } from './use-day-editor';

const words = text.daySheet;

/** The number pads of iOS have no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

function CustomForm({ editor }: { editor: DayEditor }): ReactElement {
  const { draft, units, errors } = editor;
  const degrees = text.settings.tempUnits[units.tempUnit];
  const change = (fields: Partial<CustomFields>): void =>
    editor.change({ fields: { ...draft.fields, ...fields } });

  function field(name: keyof typeof words.fields, unit?: string): ComponentProps<typeof TextField> {
    return {
      label: unit ? `${words.fields[name]} (${unit})` : words.fields[name],
      value: draft.fields[name],
      error: errors[name],
      focusRequest: editor.focusRequestFor(name),
      onChangeText: (typed) => change({ [name]: typed }),
      enterKeyHint: 'done',
      ...(unit && {
        autoComplete: 'off',
        autoCorrect: false,
        selectTextOnFocus: true,
        style: styles.number,
      }),
    };
  }

  return (
    <>
      <EmojiPicker
        emojis={draft.fields.emojis}
        error={errors.emojis}
        onChange={(emojis) => change({ emojis })}
      />
      <View style={styles.numbers}>
        <TextField {...field('high', degrees)} keyboardType={SIGNED_KEYPAD} />
        <TextField {...field('low', degrees)} keyboardType={SIGNED_KEYPAD} />
        <TextField {...field('precipProb', '%')} keyboardType="number-pad" />
        <TextField {...field('precipAmount', units.precipUnit)} keyboardType="decimal-pad" />
        <TextField {...field('gust', gustUnitOf(units.precipUnit))} keyboardType="decimal-pad" />
      </View>
      <TextField {...field('description')} />
    </>
  );
}

export function WeatherSection({ editor }: { editor: DayEditor }): ReactElement {
  const { source } = editor.draft;
  return (
    <Section label={words.weather}>
      <Segmented
        label={words.weather}
        options={words.sources}
        value={source}
        onChange={(value) => editor.change({ source: value })}
      />
      <Hint>{words.sourceDetails[source]}</Hint>
      {source === 'custom' && <CustomForm editor={editor} />}
    </Section>
  );
}
