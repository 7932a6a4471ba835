import {useNavigation} from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import {memo, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {PersonCard} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout/Stack';
import {MediaImage} from '../../../components/media/MediaImage';
import {MemberBadge} from '../../../components/people/UserName';
import {Text} from '../../../components/Text';
import {radii, spacing, themes} from '../../../theme';
import {formatDistance, joinDetails} from '../../../utils/format';

export const TILE_ASPECT_RATIO = 3 / 4;

// The tile is dark in both schemes.
const {colors: darkColors} = themes.dark;

const CaptionScrim = () => {
  const gradientId = useId();
  const color = darkColors.mediaBackdrop;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.5} stopColor={color} stopOpacity={0} />
          <Stop offset={0.75} stopColor={color} stopOpacity={0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

interface PersonTileProps {
  person: PersonCard;
  isTraveller?: boolean;
}

/** Fills the width that it is given. */
export const PersonTile = memo(
  ({person, isTraveller = false}: PersonTileProps) => {
    const {t} = useTranslation(['discover', 'common']);
    const navigation = useNavigation();
    const {displayName, age, distanceKm, lastActive, photo} = person;
    const [initial] = splitGraphemes(displayName);
    const ageSuffix = age ? `, ${age}` : '';
    const distance =
      typeof distanceKm === 'number' && formatDistance(distanceKm);
    const isOnline = lastActive === 'online';
    const caption = distance || (isOnline && t('online'));

    return (
      <Touchable
        aria-label={joinDetails(
          displayName + ageSuffix,
          distance,
          isOnline && t('online'),
          isTraveller && t('filters.travelling'),
          person.isMember && t('common:memberBadge'),
        )}
        onPress={() => navigation.navigate('Profile', {userId: person.id})}
        style={styles.tile}>
        {photo ? (
          <MediaImage media={photo} style={StyleSheet.absoluteFill} />
        ) : (
          <Text
            aria-hidden
            weight="bold"
            color="onNavyMuted"
            allowFontScaling={false}
            style={styles.initial}>
            {initial?.toUpperCase()}
          </Text>
        )}
        <CaptionScrim />
        {person.isMember && (
          <View style={styles.badge}>
            <MemberBadge size={16} />
          </View>
        )}
        <Row>
          <Text {...NAME_PROPS} style={styles.name}>
            {displayName}
          </Text>
          <Text {...NAME_PROPS} style={styles.age}>
            {ageSuffix}
          </Text>
        </Row>
        <Row gap="xs">
          {isOnline && <View style={styles.onlineDot} />}
          {isTraveller && <Icon icon={Plane} size={12} color="onMedia" />}
          {caption && (
            <Text {...NAME_PROPS} variant="small" weight="medium">
              {caption}
            </Text>
          )}
        </Row>
      </Touchable>
    );
  },
);

const NAME_PROPS = {
  variant: 'caption',
  weight: 'bold',
  color: 'onMedia',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.6,
} as const;

const styles = StyleSheet.create({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: darkColors.raised,
  },
  initial: {
    position: 'absolute',
    top: '22%',
    alignSelf: 'center',
    fontSize: 40,
    lineHeight: 52,
  },
  name: {flexShrink: 1},
  age: {flexShrink: 0},
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: darkColors.overlayControl,
  },
  onlineDot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: darkColors.success,
  },
});
