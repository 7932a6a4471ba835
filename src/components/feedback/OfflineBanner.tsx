import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createStyles, spacing} from '../../theme';
import {Icon} from '../Icon';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

export const ConnectionBanner = ({text}: {text: string}) => {
  const styles = useStyles();
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon icon={WifiOff} size={16} />
      <Text variant="caption" weight="semibold" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

export const OfflineBanner = () => {
  const {t} = useTranslation();
  return useIsOnline() ? null : <ConnectionBanner text={t('offline.banner')} />;
};

const useStyles = createStyles(({colors}) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.fill,
  },
  text: {flexShrink: 1},
}));
