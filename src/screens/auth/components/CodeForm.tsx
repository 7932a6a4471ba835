import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {getErrorMessage} from '../../../api/errors';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/toast';
import {CODE_LENGTH, CodeInput} from '../../../components/inputs/CodeInput';
import {Intro} from '../../../components/layout/Intro';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useCountdown} from '../../../hooks/useCountdown';
import {usePlatform} from '../../../services/context';
import {spacing} from '../../../theme';
import {formatDuration} from '../../../utils/format';
import type {CodeDelivery} from '../useCodeDelivery';

const RESEND_DELAY_SECONDS = 30;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

const useShake = () => {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const startShake = () =>
    offset.set(
      withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, {duration: 60}))),
    );
  return {shakeStyle, startShake};
};

interface CodeFormProps {
  email: string;
  submitLabel: string;
  delivery: CodeDelivery;
  verification: UseMutationResult<void, Error, {email: string; code: string}>;
  onVerified?: () => void;
}

export const CodeForm = ({
  email,
  submitLabel,
  delivery,
  verification,
  onVerified,
}: CodeFormProps) => {
  const {t} = useTranslation('auth');
  const {device} = usePlatform();
  const {shakeStyle, startShake} = useShake();
  const [code, setCode] = useState('');
  const [resendSeconds, startResendDelay] = useCountdown(RESEND_DELAY_SECONDS);

  const submitCode = (submittedCode: string) =>
    verification.mutate(
      {email, code: submittedCode},
      {
        onSuccess: () => {
          device.triggerHaptic?.('success');
          onVerified?.();
        },
        onError: () => {
          device.triggerHaptic?.('error');
          startShake();
        },
      },
    );

  const changeCode = (newCode: string) => {
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  };

  const resendCode = () =>
    delivery.sendCode(email, () => {
      changeCode('');
      startResendDelay(RESEND_DELAY_SECONDS);
      showToast(t('code.resent'));
    });

  return (
    <Column gap="xl">
      <Intro title={t('code.title')} body={t('code.body', {email})} />
      <Animated.View style={shakeStyle}>
        <CodeInput
          label={t('code.label')}
          value={code}
          error={
            verification.error ? getErrorMessage(verification.error) : undefined
          }
          onChange={changeCode}
        />
      </Animated.View>
      <Column gap="sm">
        <Button
          label={submitLabel}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        {delivery.errorMessage && (
          <Notice tone="danger" body={delivery.errorMessage} />
        )}
        {resendSeconds > 0 ? (
          <Text color="textMuted" align="center" style={styles.countdown}>
            {t('code.resendIn', {time: formatDuration(resendSeconds * 1000)})}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('code.resend')}
            isDisabled={delivery.isLimited}
            isLoading={delivery.isSending}
            onPress={resendCode}
          />
        )}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  countdown: {paddingVertical: spacing.md, fontVariant: ['tabular-nums']},
});
