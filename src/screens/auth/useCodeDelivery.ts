import {useTranslation} from 'react-i18next';
import {getErrorMessage, toApiError} from '../../api/errors';
import {useCountdown} from '../../hooks/useCountdown';
import {formatDuration} from '../../utils/format';
import type {UseMutationResult} from '@tanstack/react-query';

/** Requests a code and turns a 429 into a countdown. */
export const useCodeDelivery = (
  mutation: UseMutationResult<void, Error, string>,
) => {
  const {t} = useTranslation('auth');
  const [limitSeconds, startLimit] = useCountdown();

  const sendCode = (email: string, onSuccess: () => void) =>
    mutation.mutate(email, {
      onSuccess,
      onError: error => startLimit(toApiError(error).retryAfterSeconds ?? 0),
    });

  const isLimited = mutation.isError && limitSeconds > 0;
  const hasFailed =
    mutation.isError && toApiError(mutation.error).status !== 429;
  const failureMessage = hasFailed
    ? getErrorMessage(mutation.error)
    : undefined;
  const errorMessage = isLimited
    ? t('code.limited', {time: formatDuration(limitSeconds * 1000)})
    : failureMessage;

  return {
    sendCode,
    isSending: mutation.isPending,
    isLimited,
    hasFailed,
    errorMessage,
    clearError: mutation.reset,
  };
};

export type CodeDelivery = ReturnType<typeof useCodeDelivery>;
