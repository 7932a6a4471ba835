import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../../components/Icon';
import {Row} from '../../../../components/layout/Stack';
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
        <Row style={styles.hintRow}>
          <Text variant="caption" color="textMuted" style={styles.hint}>
            {t(openViewer ? 'disappearing.tapToView' : 'disappearing.unopened')}
          </Text>
          <MessageMeta {...props} color="textMuted" />
        </Row>
      </View>
    </Bubble>
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {gap: spacing.md, backgroundColor: colors.accentTint},
  labels: {flexShrink: 1},
  hintRow: {flexWrap: 'wrap', columnGap: spacing.md},
  hint: {maxWidth: '100%'},
}));
