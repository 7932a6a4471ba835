import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import EasyCrop, {type Area} from 'react-easy-crop';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../src/components/buttons/Button';
import {Icon} from '../../../src/components/Icon';
import {Column, Row} from '../../../src/components/layout/Stack';
import {MediaModal} from '../../../src/components/media/MediaModal';
import type {CropperProps} from '../../../src/services/media';
import {sizes, spacing, themes} from '../../../src/theme';
import {captureRegion} from './canvas';

const MAX_ZOOM = 4;

const cropImage = async (uri: string, area: Area) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return captureRegion(image, area);
};

export const CropDialog = ({
  uri,
  aspectRatio,
  onCrop,
  onCancel,
  onError,
}: CropperProps) => {
  const {t} = useTranslation(['media', 'common']);
  const [position, setPosition] = useState({x: 0, y: 0});
  const [zoom, setZoom] = useState(1);
  const [area, setArea] = useState<Area>();
  const [isSaving, setIsSaving] = useState(false);

  const saveCrop = () => {
    if (area) {
      setIsSaving(true);
      cropImage(uri, area).then(onCrop, onError);
    }
  };

  return (
    <MediaModal title={t('crop.title')} onClose={onCancel}>
      <Column isFlexible>
        <EasyCrop
          image={uri}
          aspect={aspectRatio}
          crop={position}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          mediaProps={{onError}}
          cropperProps={{role: 'group', 'aria-label': t('crop.area')}}
          onCropChange={setPosition}
          onZoomChange={setZoom}
          onCropComplete={(_, pixelArea) => setArea(pixelArea)}
        />
      </Column>
      <Column gap="sm" style={styles.footer}>
        <Row gap="md">
          <Icon icon={ZoomOut} color="onMedia" />
          <input
            type="range"
            aria-label={t('crop.zoom')}
            min={1}
            max={MAX_ZOOM}
            step={0.05}
            value={zoom}
            onChange={({target}) => setZoom(target.valueAsNumber)}
            style={SLIDER_STYLE}
          />
          <Icon icon={ZoomIn} color="onMedia" />
        </Row>
        <Button
          label={t('common:actions.done')}
          isDisabled={!area}
          isLoading={isSaving}
          onPress={saveCrop}
        />
      </Column>
    </MediaModal>
  );
};

const SLIDER_STYLE = {
  flex: 1,
  minWidth: 0,
  height: sizes.touchTarget,
  accentColor: themes.dark.colors.brand,
};

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: spacing.lg,
  },
});
