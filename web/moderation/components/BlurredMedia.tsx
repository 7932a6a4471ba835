import Eye from 'lucide-react-native/icons/eye';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {resolveApiUrl} from '../../../src/api/client';
import type {MediaObject} from '../../../src/api/schema';
import {Touchable} from '../../../src/components/buttons/Touchable';
import {Icon} from '../../../src/components/Icon';
import {ChipGroup} from '../../../src/components/layout/ChipGroup';
import {Row} from '../../../src/components/layout/Stack';
import {MediaImage} from '../../../src/components/media/MediaImage';
import {VideoPlayer} from '../../../src/components/media/VideoPlayer';
import {Text} from '../../../src/components/Text';
import {createStyles, radii, spacing, useTheme} from '../../../src/theme';
import {RevealContext} from './DetailPane';

const TILE_HEIGHT = 240;
const AUDIO_STYLE = {maxWidth: '100%'};

const MediaTile = ({media}: {media: MediaObject}) => {
  const {t} = useTranslation(['console', 'chats']);
  const styles = useStyles();
  const {scheme} = useTheme();
  const {isRevealed, toggleReveal} = useContext(RevealContext);
  const aspectRatio = (media.width ?? 1) / (media.height ?? 1);
  const tileStyle = [styles.tile, {width: TILE_HEIGHT * aspectRatio}];

  if (media.kind === 'audio') {
    return (
      <audio
        controls
        aria-label={t('chats:kinds.voice')}
        src={resolveApiUrl(media.url ?? '')}
        style={{...AUDIO_STYLE, colorScheme: scheme}}
      />
    );
  }
  if (media.kind === 'video' && isRevealed) {
    return (
      <View style={tileStyle}>
        <VideoPlayer media={media} style={styles.picture} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t(isRevealed ? 'preview.blur' : 'preview.reveal')}
      onPress={toggleReveal}
      style={tileStyle}>
      <MediaImage
        media={media}
        variant={isRevealed ? 'display' : 'thumbnail'}
        resizeMode="contain"
        style={[styles.picture, !isRevealed && styles.blurred]}
      />
      {!isRevealed && (
        <Row gap="sm" style={styles.prompt}>
          <Icon icon={Eye} size={18} color="onMedia" />
          <Text weight="bold" color="onMedia">
            {t('preview.reveal')}
          </Text>
        </Row>
      )}
    </Touchable>
  );
};

export const BlurredMedia = ({items}: {items: MediaObject[]}) =>
  items.length > 0 && (
    <ChipGroup>
      {items.map(media => (
        <MediaTile key={media.key} media={media} />
      ))}
    </ChipGroup>
  );

const useStyles = createStyles(({colors}) => ({
  tile: {
    height: TILE_HEIGHT,
    minWidth: TILE_HEIGHT / 2,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.navy,
  },
  picture: {position: 'absolute', width: '100%', height: '100%'},
  blurred: {filter: 'blur(28px)', transform: [{scale: 1.3}]},
  prompt: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
}));
