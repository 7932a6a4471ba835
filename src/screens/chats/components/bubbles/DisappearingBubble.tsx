import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../../components/Icon';
import {Text} from '../../../../components/Text';
import {createStyles, spacing} from '../../../../theme';
import {isQueued} from '../../threadRows';
import {Bubble, type BubbleProps} from './Bubble';
import {MessageMeta} from './MessageMeta';

export const DisappearingBubble = (props: BubbleProps) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const navigation = useNavigation();
  const {message, deliveryStatus} = props;

  const openViewer =
    deliveryStatus || isQueued(message)
      ? undefined
      : () =>
          navigation.navigate('ViewOnce', {
            conversationId: message.conversationId,
            messageId: message.id,
          });

  return (
    <Bubble {...props} onPress={openViewer} style={styles.bubble}>
      <Icon icon={Timer} size={24} color="accent" />
      <View style={styles.labels}>
        <Text weight="bold">
          {t(message.kind === 'video' ? 'kinds.video' : 'kinds.image')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(openViewer ? 'disappearing.tapToView' : 'disappearing.unopened')}
        </Text>
      </View>
      <MessageMeta {...props} color="textMuted" />
    </Bubble>
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {gap: spacing.md, backgroundColor: colors.accentTint},
  labels: {flexShrink: 1},
}));
