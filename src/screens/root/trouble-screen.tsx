import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/button/button';
import { Message } from '@/components/message/message';
import { text } from '@/localization';

import { styles } from './root.styles';

interface Props {
  title: string;
  detail: string;
  onRetry(): void;
}

export function TroubleScreen({ title, detail, onRetry }: Props): ReactElement {
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.trouble}>
        <Message icon="alert" title={title} detail={detail}>
          <Button label={text.common.retry} onPress={onRetry} />
        </Message>
      </ScrollView>
    </SafeAreaView>
  );
}
