import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import {MAX_POST_LENGTH} from '../hooks/useComposer';

const MIN_SHOWN_LENGTH = MAX_POST_LENGTH - 200;

/** Appears when the text nears its limit. */
export const DraftLength = ({length}: {length: number}) => {
  const {t} = useTranslation();
  const isTooLong = length > MAX_POST_LENGTH;
  if (length < MIN_SHOWN_LENGTH) {
    return null;
  }
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textMuted'}
      align="right">
      {joinDetails(
        isTooLong && t('validation.tooLong', {max: MAX_POST_LENGTH}),
        `${length}/${MAX_POST_LENGTH}`,
      )}
    </Text>
  );
};
