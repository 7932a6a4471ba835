import UsersRound from 'lucide-react-native/icons/users-round';
import {View} from 'react-native';
import type {ClubSummary} from '../../../api/schema';
import {Icon} from '../../../components/Icon';
import {MediaImage} from '../../../components/media/MediaImage';
import {createStyles} from '../../../theme';

const MAX_THUMBNAIL_HEIGHT = 100;

interface ClubCoverProps {
  club: ClubSummary;
  height: number;
}

export const ClubCover = ({club, height}: ClubCoverProps) => {
  const styles = useStyles();
  return club.cover ? (
    <MediaImage
      media={club.cover}
      variant={height > MAX_THUMBNAIL_HEIGHT ? 'display' : 'thumbnail'}
      style={[styles.image, {height}]}
    />
  ) : (
    <View style={[styles.placeholder, {height}]}>
      <Icon icon={UsersRound} size={Math.min(height / 2, 64)} color="brand" />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  image: {width: '100%'},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
}));
