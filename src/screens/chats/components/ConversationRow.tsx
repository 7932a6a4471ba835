import {useNavigation} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ChatConversation} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {CountBadge} from '../../../components/feedback/CountBadge';
import {Entrance} from '../../../components/feedback/Entrance';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import {spacing} from '../../../theme';
import {formatListTime, getPeerName} from '../labels';
import {ConversationPreview} from './ConversationPreview';

interface ConversationRowProps {
  conversation: ChatConversation;
  onLongPress: (conversation: ChatConversation) => void;
}

const ConversationRowContent = ({
  conversation,
  onLongPress,
}: ConversationRowProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const {device} = usePlatform();
  const navigation = useNavigation();
  const {id, peer, lastMessageAt, unreadCount, isMuted} = conversation;

  const openMenu = () => {
    device.triggerHaptic?.('impact');
    onLongPress(conversation);
  };

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', {conversationId: id})}
      onLongPress={openMenu}
      accessibilityActions={[
        {name: 'longpress', label: t('common:actions.more')},
      ]}
      onAccessibilityAction={openMenu}
      style={styles.row}>
      <Avatar user={peer} size={52} />
      <Column isFlexible style={styles.lines}>
        <Row gap="sm">
          <Text
            weight="bold"
            color={peer ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.name}>
            {getPeerName(conversation)}
          </Text>
          <Text variant="caption" color="textMuted">
            {lastMessageAt && formatListTime(lastMessageAt)}
          </Text>
        </Row>
        <Row gap="sm">
          <ConversationPreview conversation={conversation} />
          {isMuted && (
            <View role="img" aria-label={t('muted')}>
              <Icon icon={BellOff} size={15} color="textMuted" />
            </View>
          )}
          {unreadCount > 0 && (
            <Entrance
              effect="zoom"
              role="img"
              aria-label={t('unread', {count: unreadCount})}>
              <CountBadge count={unreadCount} />
            </Entrance>
          )}
        </Row>
      </Column>
    </Touchable>
  );
};

// Compared by value: moving one row to the top gives the rows above it new objects.
export const ConversationRow = memo(
  ConversationRowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: {gap: 1},
  name: {flex: 1, fontSize: 16},
});
