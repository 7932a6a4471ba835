import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useEffectEvent} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {createStyles, radii, spacing} from '../../theme';
import {Icon} from '../Icon';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

const ToastBody = ({type, text1, isVisible}: ToastConfigParams<unknown>) => {
  const styles = useStyles();

  // A Modal's host unmounts with the Modal, so the host below shows its toast.
  const handleUnmount = useEffectEvent(() => {
    if (isVisible) {
      Toast.show({type, text1});
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return text1 ? (
    <Row role="status" aria-hidden={!isVisible} gap="md" style={styles.toast}>
      <Icon
        icon={type === 'error' ? CircleAlert : CircleCheck}
        size={20}
        color="surface"
      />
      <Text weight="semibold" color="surface" style={styles.text}>
        {text1}
      </Text>
    </Row>
  ) : null;
};

const renderToast = (params: ToastConfigParams<unknown>) => (
  <ToastBody {...params} />
);
const TOAST_CONFIG = {success: renderToast, error: renderToast};
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + 60}
      visibilityTime={3500}
    />
  );
};

const useStyles = createStyles(({colors}) => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(8, 12, 20, 0.25)',
  },
  text: {flexShrink: 1},
}));
