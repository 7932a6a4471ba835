import {StyleSheet} from 'react-native';
import {Row} from '../../../components/layout/Stack';
import {UploadTile} from '../../../components/media/UploadTile';
import type {useGalleryUploads} from './useGalleryUploads';

type PendingPhotosProps = Pick<ReturnType<typeof useGalleryUploads>, 'tiles'>;

export const PendingPhotos = ({tiles}: PendingPhotosProps) =>
  tiles.length > 0 && (
    <Row gap="sm" style={styles.tiles}>
      {tiles.map(tile => (
        <UploadTile key={tile.media.id} {...tile} />
      ))}
    </Row>
  );

const styles = StyleSheet.create({tiles: {flexWrap: 'wrap'}});
