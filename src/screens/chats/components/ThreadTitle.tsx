import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ChatConversation} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column, Row} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {UserName} from '../../../components/people/UserName';
import {Text} from '../../../components/Text';
import {sizes, spacing} from '../../../theme';
import {useIsPeerTyping} from '../hooks/useTyping';
import {getPeerName} from '../labels';

const AVATAR_SIZE = 38;
const MAX_FONT_SCALE = 1.4;

interface ThreadTitleProps {
  conversation: ChatConversation;
  /** The conversation could not be reloaded, so the peer's activity is unknown. */
  isReconnecting: boolean;
}

export const ThreadTitle = ({
  conversation,
  isReconnecting,
}: ThreadTitleProps) => {
  const {t} = useTranslation('chats');
  const navigation = useNavigation();
  const isTyping = useIsPeerTyping(conversation.id);
  const {peer, peerActivity} = conversation;

  if (!peer) {
    return (
      <Row style={styles.title}>
        <Avatar user={null} size={AVATAR_SIZE} />
        <Column isFlexible>
          <Text
            weight="bold"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getPeerName(conversation)}
          </Text>
        </Column>
      </Row>
    );
  }
  const activityLabel = peerActivity && t(`activity.${peerActivity}`);
  const liveLabel = isTyping ? t('typing') : activityLabel;
  const subtitle = isReconnecting ? t('connecting') : liveLabel;
  return (
    <Touchable
      onPress={() => navigation.navigate('Profile', {userId: peer.id})}
      style={styles.title}>
      <Avatar user={peer} size={AVATAR_SIZE} />
      <Column isFlexible>
        <UserName user={peer} />
        {subtitle && (
          <Text
            variant="caption"
            color={isTyping ? 'accent' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
