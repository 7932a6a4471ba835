import {useTranslation} from 'react-i18next';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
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
    <Row gap="md">
      <Column isFlexible>
        {isTooLong && (
          <Text role="alert" variant="caption" color="danger">
            {t('validation.tooLong', {max: MAX_POST_LENGTH})}
          </Text>
        )}
      </Column>
      <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
        {length}/{MAX_POST_LENGTH}
      </Text>
    </Row>
  );
};
