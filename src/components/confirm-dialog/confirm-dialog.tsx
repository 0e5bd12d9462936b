import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Backdrop } from '@/components/overlay/backdrop';
import { Overlay } from '@/components/overlay/overlay';
import { text } from '@/localization';

import { styles } from './confirm-dialog.styles';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  /** Called for either answer. */
  onClose(): void;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { title, detail, confirmLabel, cancelLabel = text.common.cancel, onClose } = props;

  function confirm(): void {
    onClose();
    props.onConfirm();
  }

  return (
    <Overlay>
      <Backdrop onClose={onClose} />
      <SafeAreaView style={styles.centre}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.box}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText tone="textSecondary" style={styles.detail}>
              {detail}
            </AppText>
            <Button
              kind={props.destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={confirm}
            />
            <Button
              kind={props.destructive ? 'primary' : 'quiet'}
              label={cancelLabel}
              onPress={onClose}
            />
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}
