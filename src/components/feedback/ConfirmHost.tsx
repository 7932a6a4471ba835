import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, type Text as NativeText} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Button} from '../buttons/Button';
import {Column} from '../layout/Stack';
import {Text} from '../Text';
import {confirmHosts, type PendingConfirmation} from './confirm';
import {OverlayModal} from './OverlayModal';

export const ConfirmHost = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(
    null,
  );
  const [answer, setAnswer] = useState<boolean | null>(null);
  const titleRef = useRef<NativeText>(null);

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
  const reportAnswer = () => {
    setConfirmation(null);
    setAnswer(null);
    resolve(answer === true);
  };

  return (
    <OverlayModal
      visible={answer === null}
      onDismiss={reportAnswer}
      animationType="fade"
      aria-label={title}
      titleRef={titleRef}
      onRequestClose={() => setAnswer(false)}>
      <View style={styles.backdrop}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          {/* Takes the first focus, so that a repeated Enter confirms nothing. */}
          <Column gap="sm" tabIndex={-1}>
            <Text ref={titleRef} role="heading" variant="title">
              {title}
            </Text>
            <Text color="textMuted">{body}</Text>
          </Column>
          <Column gap="sm">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => setAnswer(true)}
            />
            <Button
              variant="secondary"
              label={t('actions.cancel')}
              onPress={() => setAnswer(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </OverlayModal>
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
