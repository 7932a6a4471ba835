import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {useCreateComment} from '../../../api/comments';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {createStyles, fonts, sizes, spacing, useTheme} from '../../../theme';
import {countCharacters} from '../../../utils/validation';

const MAX_COMMENT_LENGTH = 1000;

const createComment = (text: string) => ({clientId: createUuid(), text});

interface CommentFormProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export const CommentForm = ({postId, inputRef, onSent}: CommentFormProps) => {
  const {t} = useTranslation(['feed', 'common']);
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const creation = useCreateComment(postId);
  // An edit gets a new clientId; a retry of the same text keeps it.
  const [comment, setComment] = useState(() => createComment(''));
  const length = countCharacters(comment.text);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  useDiscardGuard(length > 0 && !creation.isPending);

  const sendComment = () =>
    creation.mutate(comment, {
      onSuccess: () => {
        setComment(current =>
          current === comment ? createComment('') : current,
        );
        onSent();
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
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={comment.text}
          onChangeText={text => setComment(createComment(text))}
          style={styles.input}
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

const useStyles = createStyles(({colors}) => ({
  row: {alignItems: 'flex-end'},
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: sizes.touchTarget / 2,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    backgroundColor: colors.fill,
  },
}));
