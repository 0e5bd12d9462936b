import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { IconButton } from '@/components/button/icon-button';
import { ScrollArea } from '@/components/scroll-area/scroll-area';
import { text } from '@/localization';

import { styles } from './onboarding.styles';

const STEPS = [1, 2, 3];

interface Props {
  number: number;
  title: string;
  detail?: string;
  picture?: ReactNode;
  footer?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

export function Step({
  number,
  title,
  detail,
  picture,
  footer,
  onBack,
  children,
}: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <View style={styles.top}>
          {onBack ? (
            <IconButton icon="left" label={text.common.back} onPress={onBack} />
          ) : (
            <AppText variant="heading">{text.common.appName}</AppText>
          )}
          <View
            accessible
            role="img"
            aria-label={text.onboarding.step(number, STEPS.length)}
            style={styles.dots}
          >
            {STEPS.map((step) => (
              <View key={step} style={[styles.dot, step === number && styles.currentDot]} />
            ))}
          </View>
        </View>
        <ScrollArea>
          {picture}
          <View style={styles.titles}>
            <AppText role="heading" variant={picture ? 'headline' : 'title'}>
              {title}
            </AppText>
            {detail ? <AppText tone="textSecondary">{detail}</AppText> : null}
          </View>
          {children}
        </ScrollArea>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
