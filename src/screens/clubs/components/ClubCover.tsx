import UsersRound from 'lucide-react-native/icons/users-round';
import {StyleSheet} from 'react-native';
import type {ClubSummary} from '../../../api/schema';
import {MediaImage} from '../../../components/media/MediaImage';
import {CoverPlaceholder} from '../../events/components/CoverPlaceholder';

interface ClubCoverProps {
  club: ClubSummary;
  variant: 'thumbnail' | 'display';
}

/** Fills its parent with the cover, or with an icon. */
export const ClubCover = ({club, variant}: ClubCoverProps) =>
  club.cover?.url ? (
    <MediaImage media={club.cover} variant={variant} style={styles.image} />
  ) : (
    <CoverPlaceholder
      icon={UsersRound}
      color="brand"
      background="navy"
      variant={variant}
    />
  );

const styles = StyleSheet.create({image: {width: '100%', height: '100%'}});
