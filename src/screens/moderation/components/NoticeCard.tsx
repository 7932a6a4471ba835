import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {ModerationNotice, OwnAppeal} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {useSheet} from '../../../components/sheets/useSheet';
import {Text} from '../../../components/Text';
import {createStyles, spacing} from '../../../theme';
import {formatDate, joinDetails} from '../../../utils/format';
import {AppealSheet} from './AppealSheet';
import {LabelledText} from './LabelledText';

const NOTICE_ICONS = {
  hide: EyeOff,
  remove: Trash,
  warn: TriangleAlert,
  suspend: Ban,
};

const APPEAL_MARKS = {
  pending: {icon: Clock, color: 'text'},
  granted: {icon: CircleCheck, color: 'success'},
  rejected: {icon: CircleX, color: 'danger'},
} as const;

const AppealOutcome = ({appeal}: {appeal: OwnAppeal}) => {
  const {t} = useTranslation('moderation');
  const styles = useStyles();
  return (
    <Column style={styles.outcome}>
      <ListRow
        {...APPEAL_MARKS[appeal.status]}
        title={t(`appeal.${appeal.status}`)}
        subtitle={appeal.status === 'pending' ? appeal.text : appeal.response}
      />
    </Column>
  );
};

export const NoticeCard = ({notice}: {notice: ModerationNotice}) => {
  const {t} = useTranslation('moderation');
  const styles = useStyles();
  const [appealSheet, openAppealSheet] = useSheet();
  const {kind, isActive, appeal} = notice;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={NOTICE_ICONS[kind]} />}
        title={t(`noticeTitles.${kind}`)}
        subtitle={joinDetails(
          t(`targets.${notice.targetType}`),
          formatDate(notice.createdAt, 'dayMonthYear'),
          !isActive && t('notice.ended'),
        )}
      />
      {notice.excerpt ? (
        <Text color="textMuted" numberOfLines={3} style={styles.excerpt}>
          {notice.excerpt}
        </Text>
      ) : null}
      <LabelledText
        label={t('notice.reason')}
        text={t(`reasons.${notice.reason}`)}
      />
      <LabelledText label={t('notice.note')} text={notice.note} />
      {appeal && <AppealOutcome appeal={appeal} />}
      {isActive && !appeal && (
        <Button
          variant={kind === 'suspend' ? 'primary' : 'tinted'}
          label={t('appeal.open')}
          onPress={openAppealSheet}
        />
      )}
      <AppealSheet noticeId={notice.id} {...appealSheet} />
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  excerpt: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.border,
  },
  outcome: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
