import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ApiError, getErrorMessage} from '../../../api/errors';
import {Touchable} from '../../../components/buttons/Touchable';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import {useAppDispatch} from '../../../store/hooks';
import {retryMessage} from '../../../store/sendQueueSlice';
import {sizes, spacing} from '../../../theme';
import {formatDayLabel} from '../labels';
import {isQueued, type ThreadMessage, type ThreadRow} from '../threadRows';
import {MessageBubble} from './bubbles/MessageBubble';

interface SendFailureProps {
  clientId: string;
  errorCode: string;
}

const SendFailure = ({clientId, errorCode}: SendFailureProps) => {
  const {t} = useTranslation('chats');
  const dispatch = useAppDispatch();
  return (
    <Touchable
      haptic="selection"
      onPress={() => dispatch(retryMessage(clientId))}
      style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" align="right">
        {getErrorMessage(new ApiError(errorCode))}
      </Text>
      <Text variant="caption" weight="bold" color="danger" align="right">
        {t('message.tapToRetry')}
      </Text>
    </Touchable>
  );
};

const DayLabel = ({timestamp}: {timestamp: string}) => {
  // Subscribes to language changes, which do not re-render the memoised row.
  useTranslation();
  return (
    <Text variant="caption" color="textMuted" style={styles.day}>
      {formatDayLabel(timestamp)}
    </Text>
  );
};

interface MessageRowProps extends ThreadRow {
  onOpenMenu: (message: ThreadMessage) => void;
}

export const MessageRow = memo(
  ({startsDay, onOpenMenu, ...bubbleProps}: MessageRowProps) => {
    const {device} = usePlatform();
    const {message, deliveryStatus, continuesGroup} = bubbleProps;
    const hasActions = isQueued(message) || !deliveryStatus || !!message.body;
    const previousStatus = useRef(deliveryStatus);

    useEffect(() => {
      if (previousStatus.current === 'pending' && deliveryStatus === 'failed') {
        device.triggerHaptic?.('error');
      }
      previousStatus.current = deliveryStatus;
    }, [deliveryStatus, device]);

    const openMenu = () => {
      device.triggerHaptic?.('impact');
      onOpenMenu(message);
    };

    return (
      <View
        style={[
          continuesGroup ? styles.groupedRow : styles.row,
          deliveryStatus ? styles.own : styles.received,
        ]}>
        {startsDay && <DayLabel timestamp={message.createdAt} />}
        <MessageBubble
          {...bubbleProps}
          onOpenMenu={hasActions ? openMenu : undefined}
        />
        {isQueued(message) && message.errorCode && (
          <SendFailure
            clientId={message.clientId}
            errorCode={message.errorCode}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {paddingTop: spacing.sm},
  groupedRow: {paddingTop: 3},
  own: {alignItems: 'flex-end'},
  received: {alignItems: 'flex-start'},
  day: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  failure: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
});
