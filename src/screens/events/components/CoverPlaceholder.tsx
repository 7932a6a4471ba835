import {StyleSheet, View} from 'react-native';
import {Icon, type IconComponent} from '../../../components/Icon';
import {useTheme, type ColorName} from '../../../theme';

interface CoverPlaceholderProps {
  icon: IconComponent;
  color: ColorName;
  background: ColorName;
  variant: 'thumbnail' | 'display';
}

const RING_SIZES = [120, 230, 360, 510, 680];

/** Fills its parent with an icon and, at display size, rings around it. */
export const CoverPlaceholder = ({
  icon,
  color,
  background,
  variant,
}: CoverPlaceholderProps) => {
  const {colors} = useTheme();
  const isThumbnail = variant === 'thumbnail';
  return (
    <View style={[styles.cover, {backgroundColor: colors[background]}]}>
      {!isThumbnail &&
        RING_SIZES.map(size => (
          <View
            key={size}
            style={[
              styles.ring,
              {
                width: size,
                height: size,
                borderRadius: size / 2,
                backgroundColor: colors.onMedia,
              },
            ]}
          />
        ))}
      <Icon icon={icon} size={isThumbnail ? 24 : 56} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ring: {position: 'absolute', opacity: 0.05},
});
