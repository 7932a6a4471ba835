import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../../../../components/layout/Stack';
import {Text} from '../../../../components/Text';
import type {ColorName} from '../../../../theme';
import {formatDate} from '../../../../utils/format';
import {DeliveryIcon} from '../DeliveryIcon';
import type {BubbleProps} from './Bubble';

/** The time and ticks inside a bubble. */
export const MessageMeta = ({
  message,
  deliveryStatus,
  color = deliveryStatus ? 'onAccent' : 'textMuted',
}: BubbleProps & {color?: ColorName}) => {
  const {t} = useTranslation('chats');
  const isUnsent = deliveryStatus === 'pending' || deliveryStatus === 'failed';
  return (
    <Row style={styles.meta}>
      <Text variant="small" weight="regular" color={color}>
        {isUnsent
          ? t(`delivery.${deliveryStatus}`)
          : formatDate(message.createdAt, 'time')}
      </Text>
      {deliveryStatus && (
        <DeliveryIcon status={deliveryStatus} size={13} color={color} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  meta: {gap: 3, marginLeft: 'auto', alignSelf: 'flex-end'},
});
