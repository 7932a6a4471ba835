import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {useCreateComment} from '../../../api/comments';
import {IconButton} from '../../../components/buttons/IconButton';
import {PillInput} from '../../../components/inputs/PillInput';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {usePlatform} from '../../../services/context';
import {countCharacters} from '../../../utils/validation';

const MAX_COMMENT_LENGTH = 1000;

const createComment = (text: string) => ({clientId: createUuid(), text});

interface CommentFormProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

export const CommentForm = ({postId, inputRef, onSent}: CommentFormProps) => {
  const {t} = useTranslation(['feed', 'common']);
  const {device} = usePlatform();
  const creation = useCreateComment(postId);
  // An edit gets a new clientId; a retry of the same text keeps it.
  const [comment, setComment] = useState(() => createComment(''));
  const length = countCharacters(comment.text);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  useDiscardGuard(length > 0 && !creation.isPending);

  const sendComment = () =>
    creation.mutate(comment, {
      onSuccess: ({id}) => {
        setComment(current =>
          current === comment ? createComment('') : current,
        );
        device.triggerHaptic?.('success');
        onSent(id);
      },
    });

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('common:validation.tooLong', {max: MAX_COMMENT_LENGTH})}
        </Text>
      )}
      <Row gap="sm" style={styles.row}>
        <PillInput
          ref={inputRef}
          label={t('comments.placeholder')}
          value={comment.text}
          onChangeText={text => setComment(createComment(text))}
        />
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t('comments.send')}
          isDisabled={length === 0 || isTooLong || creation.isPending}
          onPress={sendComment}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}});
