import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../theme';

const SIZE = 36;
const STROKE_WIDTH = 3.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const START_AT_TOP = `rotate(-90 ${SIZE / 2} ${SIZE / 2})`;

/** A ring for use over a scrim. It becomes a spinner while the server converts. */
export const UploadProgress = ({progress}: {progress: number}) => {
  const {t} = useTranslation('media');
  const {colors} = useTheme();
  if (progress >= 1) {
    return (
      <ActivityIndicator
        aria-label={t('upload.processing')}
        color={colors.onMedia}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.onMedia} strokeOpacity={0.35} />
        <Circle
          {...RING}
          stroke={colors.brand}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          transform={START_AT_TOP}
        />
      </Svg>
    </View>
  );
};
