import {StyleSheet, View} from 'react-native';
import {Icon, type IconComponent} from '../../../components/Icon';
import {themes, type ColorName} from '../../../theme';

interface CoverPlaceholderProps {
  icon: IconComponent;
  color: ColorName;
  background: ColorName;
  variant: 'thumbnail' | 'display';
}

// Like a photo, it is the same in both schemes, and dark enough for a white status bar.
const {colors} = themes.light;
const RING_SIZES = [120, 230, 360];

/** Fills its parent with an icon and, at display size, rings around it. */
export const CoverPlaceholder = ({
  icon,
  color,
  background,
  variant,
}: CoverPlaceholderProps) => {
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
              },
            ]}
          />
        ))}
      <View>
        <Icon icon={icon} size={isThumbnail ? 24 : 56} color={color} />
      </View>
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
  ring: {position: 'absolute', opacity: 0.06, backgroundColor: colors.onMedia},
});
