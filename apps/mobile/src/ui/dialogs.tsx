import { useLingui } from '@lingui/react/macro';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { SPACE } from './tokens';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogState {
  pending?: Confirmation & { resolve: (isConfirmed: boolean) => void };
}

const useDialogStore = create<DialogState>(() => ({}));

/** Asks the user, and resolves to whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().pending?.resolve(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().pending?.resolve(isConfirmed);
  useDialogStore.setState({ pending: undefined });
}

export function DialogHost() {
  const { t } = useLingui();
  const styles = useStyles();
  const { pending } = useDialogStore();
  if (!pending) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={pending.title}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.scrim}>
        <Card padding="xl" gap="lg" style={styles.dialog}>
          <Text role="heading" variant="title">
            {pending.title}
          </Text>
          <Text tone="muted">{pending.message}</Text>
          <Row>
            <Button fill variant="secondary" label={t`Cancel`} onPress={() => closeDialog(false)} />
            <Button
              fill
              variant={pending.isDestructive ? 'danger' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACE.xl, backgroundColor: colors.scrim },
  dialog: { width: '100%', maxWidth: 420, alignSelf: 'center' },
}));
