import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {usePostAudiences} from '../../../api/posts';
import type {PostKind} from '../../../api/schema';
import {Chip} from '../../../components/buttons/Chip';
import {RadioList} from '../../../components/inputs/RadioList';
import {Section} from '../../../components/layout/Section';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {Text} from '../../../components/Text';
import type {DraftAudience} from '../../../store/draftsSlice';

const GENERAL_AUDIENCES = ['friends', 'public'] as const;
const GROUP_AUDIENCES = ['club', 'event'] as const;
const AUDIENCE_ICONS = {
  public: Globe,
  friends: UserRoundCheck,
  club: UsersRound,
  event: CalendarDays,
};

const getTargetKey = (target: DraftAudience): string =>
  target.clubId ?? target.eventId ?? target.audience;

const useAudienceOptions = (kind: PostKind) => {
  const {t} = useTranslation('feed');
  const {data} = usePostAudiences();
  const {clubs = [], events = []} = kind === 'post' && data ? data : {};
  const buildOption = (label: string, target: DraftAudience) => ({
    label,
    target,
    value: getTargetKey(target),
    icon: AUDIENCE_ICONS[target.audience],
  });
  return {
    general: GENERAL_AUDIENCES.map(audience => ({
      ...buildOption(t(`audiences.${audience}`), {audience}),
      description: t(`readers.${audience}`),
    })),
    club: clubs.map(({id, name}) =>
      buildOption(name, {audience: 'club', clubId: id}),
    ),
    event: events.map(({id, name}) =>
      buildOption(name, {audience: 'event', eventId: id}),
    ),
  };
};

interface AudiencePickerProps {
  kind: PostKind;
  target: DraftAudience;
  isReadOnly: boolean;
  onChange: (target: DraftAudience) => void;
}

export const AudiencePicker = ({
  kind,
  target,
  isReadOnly,
  onChange,
}: AudiencePickerProps) => {
  const {t} = useTranslation('feed');
  const [sheetProps, openSheet] = useSheet();
  const options = useAudienceOptions(kind);
  const findOption = (key: string) =>
    Object.values(options)
      .flat()
      .find(({value}) => value === key);
  const selectedKey = getTargetKey(target);

  const selectOption = (key: string) => {
    onChange(findOption(key)?.target ?? target);
    sheetProps.onClose();
  };

  return (
    <>
      <Chip
        kind="menu"
        isSelected
        icon={AUDIENCE_ICONS[target.audience]}
        label={findOption(selectedKey)?.label ?? t('composer.audienceTitle')}
        onPress={isReadOnly ? undefined : openSheet}
      />
      <BottomSheet {...sheetProps} title={t('composer.audienceTitle')}>
        <RadioList
          label={t('composer.audienceTitle')}
          options={options.general}
          value={selectedKey}
          onChange={selectOption}
        />
        {GROUP_AUDIENCES.filter(audience => options[audience].length > 0).map(
          audience => (
            <Section key={audience} title={t(`audiences.${audience}`)}>
              <Text variant="caption" color="textMuted">
                {t(`readers.${audience}`)}
              </Text>
              <RadioList
                label={t(`audiences.${audience}`)}
                options={options[audience]}
                value={selectedKey}
                onChange={selectOption}
              />
            </Section>
          ),
        )}
      </BottomSheet>
    </>
  );
};
