import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {IconTile} from '../../../components/layout/IconTile';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';

const SOURCES = [
  {source: 'library', icon: ImageIcon},
  {source: 'camera', icon: Camera},
  {source: 'video', icon: Video},
  {source: 'gif', icon: ImagePlay},
  {source: 'viewOnce', icon: Timer},
] as const;

export type AttachmentSource = (typeof SOURCES)[number]['source'];

interface AttachmentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  canRecordVideo: boolean;
  /** Called after the sheet has closed, so that it can open a picker. */
  onChoose: (source: AttachmentSource) => void;
}

export const AttachmentSheet = ({
  canRecordVideo,
  onChoose,
  ...sheetProps
}: AttachmentSheetProps) => {
  const {t} = useTranslation('chats');
  const width = useHasLargeText() ? '50%' : '25%';
  const chosenSource = useRef<AttachmentSource | null>(null);
  const sources = SOURCES.filter(
    ({source}) => source !== 'video' || canRecordVideo,
  );

  const reportChoice = () => {
    if (chosenSource.current) {
      onChoose(chosenSource.current);
    }
    chosenSource.current = null;
  };

  return (
    <BottomSheet
      {...sheetProps}
      title={t('composer.attach')}
      onClosed={reportChoice}>
      <View style={styles.sources}>
        {sources.map(({source, icon}) => (
          <Touchable
            key={source}
            onPress={() => {
              chosenSource.current = source;
              sheetProps.onClose();
            }}
            style={[styles.source, {width}]}>
            <IconTile icon={icon} size={54} />
            <Text variant="small" align="center">
              {t(`sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('composer.rules')}
      </Text>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.sm,
    paddingTop: spacing.sm,
  },
  source: {alignItems: 'center', gap: spacing.sm},
});
