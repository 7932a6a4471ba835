import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Button} from '../buttons/Button';
import {Column} from '../layout/Stack';
import {Text} from '../Text';
import {confirmHosts, type PendingConfirmation} from './confirm';

export const ConfirmHost = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(
    null,
  );

  useEffect(() => {
    confirmHosts.push(setConfirmation);
    return () => {
      confirmHosts.splice(confirmHosts.indexOf(setConfirmation), 1);
    };
  }, []);

  if (!confirmation) {
    return null;
  }
  const {
    title,
    body,
    confirmLabel,
    isDestructive = true,
    resolve,
  } = confirmation;
  const closeDialog = (isConfirmed: boolean) => {
    setConfirmation(null);
    resolve(isConfirmed);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textMuted">{body}</Text>
          </Column>
          <Column gap="sm">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
            <Button
              variant="secondary"
              label={t('actions.cancel')}
              onPress={() => closeDialog(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
};

const useStyles = createStyles(({colors}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.xl, padding: spacing.xl},
}));
