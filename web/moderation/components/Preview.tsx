import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import type {ContentPreview} from '../../../src/api/schema';
import {Notice} from '../../../src/components/feedback/Notice';
import {Column} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {createStyles, spacing} from '../../../src/theme';
import {joinDetails} from '../../../src/utils/format';
import {formatTimestamp} from '../format';
import {BlurredMedia} from './BlurredMedia';
import {DetailCard} from './DetailPane';

interface PreviewProps {
  preview: ContentPreview;
  authorName: string;
  isEarlierVersion?: boolean;
}

export const Preview = ({
  preview: {title, text, media, isDisappearing, precedingMessages},
  authorName,
  isEarlierVersion,
}: PreviewProps) => {
  const {t} = useTranslation('console');
  const styles = useStyles();
  return (
    <DetailCard
      title={t(isEarlierVersion ? 'preview.earlierVersion' : 'preview.title')}>
      {precedingMessages.map((message, index) => (
        <Column key={index}>
          <Text variant="small" color="textMuted">
            {joinDetails(
              message.isFromSubject ? authorName : t('preview.recipient'),
              formatTimestamp(message.createdAt),
            )}
          </Text>
          <Text color="textMuted">
            {message.body || t('preview.attachment')}
          </Text>
        </Column>
      ))}
      <Column gap="sm" style={precedingMessages.length > 0 && styles.reported}>
        {title ? <Text variant="heading">{title}</Text> : null}
        {text ? <Text selectable>{text}</Text> : null}
        <BlurredMedia items={media} />
        {!title && !text && media.length === 0 && (
          <Text color="textMuted">{t('preview.unavailable')}</Text>
        )}
      </Column>
      {isDisappearing && (
        <Notice icon={Timer} body={t('preview.disappearing')} />
      )}
    </DetailCard>
  );
};

const useStyles = createStyles(({colors}) => ({
  reported: {
    padding: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
}));
