import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatMessage} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {Entrance} from '../../../components/feedback/Entrance';
import {createStyles, radii, spacing} from '../../../theme';

interface ScrollToNewestButtonProps {
  /** The peer's messages, oldest first. */
  receivedMessages: ChatMessage[];
  onPress: () => void;
}

/** Its badge counts the messages that have arrived since it mounted. */
export const ScrollToNewestButton = ({
  receivedMessages,
  onPress,
}: ScrollToNewestButtonProps) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const [seenSequenceNumber] = useState(
    receivedMessages.at(-1)?.sequenceNumber ?? 0,
  );
  const unseenMessages = receivedMessages.filter(
    message => message.sequenceNumber > seenSequenceNumber,
  );
  return (
    <Entrance effect="zoom" style={styles.button}>
      <IconButton
        icon={ChevronDown}
        label={t('scrollToNewest')}
        badgeCount={unseenMessages.length}
        onPress={onPress}
      />
    </Entrance>
  );
};

const useStyles = createStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 2px 8px rgba(8, 12, 20, 0.16)',
  },
}));
