import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Entrance} from '../../../components/feedback/Entrance';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {LocalMediaPreview} from '../../../components/media/LocalMediaPreview';
import {RemoveButton} from '../../../components/media/RemoveButton';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import type {LocalMedia} from '../../../services/media';
import type {MessageDraft} from '../../../store/sendQueueSlice';
import {radii, spacing} from '../../../theme';

interface AttachmentTrayProps {
  draft: MessageDraft;
  onRemove: (attachment: LocalMedia) => void;
  onDisappearingChange: (disappearing: boolean) => void;
}

export const AttachmentTray = ({
  draft,
  onRemove,
  onDisappearingChange,
}: AttachmentTrayProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.tray}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.attachments}>
        {draft.attachments.map(attachment => (
          <Entrance key={attachment.id} effect="zoom">
            <LocalMediaPreview media={attachment} style={styles.preview} />
            <RemoveButton
              label={t('common:actions.remove')}
              onPress={() => onRemove(attachment)}
            />
          </Entrance>
        ))}
      </ScrollView>
      <SwitchRow
        icon={Timer}
        title={t('sources.viewOnce')}
        subtitle={isCompact ? undefined : t('disappearing.toggleHint')}
        isOn={draft.disappearing}
        onChange={onDisappearingChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {gap: spacing.xs, paddingHorizontal: spacing.xs},
  attachments: {gap: spacing.sm},
  preview: {
    width: 84,
    height: 84,
    borderRadius: radii.control,
  },
});
