import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useClubs} from '../../../api/clubs';
import type {ClubSummary, EventClub} from '../../../api/schema';
import {SelectField} from '../../../components/inputs/SelectField';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {EventFormValues} from './formValues';

const NO_CLUB = '';

const canHostEvents = ({state, viewerRole}: ClubSummary): boolean =>
  state === 'active' && (viewerRole === 'owner' || viewerRole === 'admin');

/** `storedClub` stays a choice for an organiser who no longer manages it. */
export const HostFields = ({storedClub}: {storedClub?: EventClub | null}) => {
  const {t} = useTranslation('events');
  const {values, setFieldValue} = useFormikContext<EventFormValues>();
  const [sheet, openSheet] = useSheet();
  const joinedClubs = useClubs({isJoined: true, limit: 100}).data ?? [];
  const clubs = [
    ...(storedClub ? [storedClub] : []),
    ...joinedClubs.filter(
      club => canHostEvents(club) && club.id !== storedClub?.id,
    ),
  ];
  if (clubs.length === 0) {
    return null;
  }
  const value = values.clubId ?? NO_CLUB;
  const options = [
    {value: NO_CLUB, label: t('form.hostSelf')},
    ...clubs.map(club => ({value: club.id, label: club.name})),
  ];

  return (
    <>
      <SelectField
        label={t('form.host')}
        valueText={options.find(option => option.value === value)?.label ?? ''}
        onPress={openSheet}
      />
      {values.clubId !== null && (
        <SwitchRow
          title={t('clubOnly')}
          subtitle={t('form.clubOnlyHint')}
          isOn={values.isClubOnly}
          onChange={isOn => setFieldValue('isClubOnly', isOn)}
        />
      )}
      <OptionSheet
        {...sheet}
        title={t('form.host')}
        options={options}
        value={value}
        onChange={clubId => setFieldValue('clubId', clubId || null)}
      />
    </>
  );
};
