import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errors';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/toast';
import {CODE_LENGTH, CodeInput} from '../../../components/inputs/CodeInput';
import {Intro} from '../../../components/layout/Intro';
import {Column} from '../../../components/layout/Stack';
import {useCountdown} from '../../../hooks/useCountdown';
import {formatDuration} from '../../../utils/format';
import type {CodeDelivery} from '../useCodeDelivery';

const RESEND_DELAY_SECONDS = 30;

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
  const [code, setCode] = useState('');
  const [resendSeconds, startResendDelay] = useCountdown(RESEND_DELAY_SECONDS);

  const submitCode = (submittedCode: string) =>
    verification.mutate({email, code: submittedCode}, {onSuccess: onVerified});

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
      <CodeInput
        label={t('code.label')}
        value={code}
        error={
          verification.error ? getErrorMessage(verification.error) : undefined
        }
        onChange={changeCode}
      />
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
        <Button
          variant="link"
          label={
            resendSeconds > 0
              ? t('code.resendIn', {time: formatDuration(resendSeconds * 1000)})
              : t('code.resend')
          }
          isDisabled={resendSeconds > 0 || delivery.isLimited}
          isLoading={delivery.isSending}
          onPress={resendCode}
        />
      </Column>
    </Column>
  );
};
