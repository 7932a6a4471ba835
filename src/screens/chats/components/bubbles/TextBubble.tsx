import {StyleSheet, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {spacing} from '../../../../theme';
import {Bubble, type BubbleProps} from './Bubble';
import {MessageMeta} from './MessageMeta';

export const TextBubble = (props: BubbleProps) => (
  <Bubble {...props}>
    <View style={styles.content}>
      <Text
        color={props.deliveryStatus ? 'onAccent' : 'text'}
        style={styles.body}>
        {props.message.body}
      </Text>
      <MessageMeta {...props} />
    </View>
  </Bubble>
);

const styles = StyleSheet.create({
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  body: {maxWidth: '100%'},
});
