import type Heart from 'lucide-react-native/icons/heart';
import {useTheme, type ColorName} from '../theme';

export type IconComponent = typeof Heart;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export const Icon = ({
  icon: Glyph,
  size = 22,
  color = 'text',
  fill,
}: IconProps) => {
  const {colors} = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={GLYPH_STYLE}
    />
  );
};

const GLYPH_STYLE = {flexShrink: 0};
