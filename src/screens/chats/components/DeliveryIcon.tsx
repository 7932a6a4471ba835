import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {ColorName} from '../../../theme';
import {useFontScale} from '../../../theme/fontScale';
import type {DeliveryStatus} from '../threadRows';

const STATUS_ICONS = {
  pending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

interface DeliveryIconProps {
  status: DeliveryStatus;
  size: number;
  color: ColorName;
}

export const DeliveryIcon = ({status, size, color}: DeliveryIconProps) => {
  const {t} = useTranslation('chats');
  const fontScale = useFontScale();
  return (
    <View role="img" aria-label={t(`delivery.${status}`)}>
      <Icon icon={STATUS_ICONS[status]} size={size * fontScale} color={color} />
    </View>
  );
};
