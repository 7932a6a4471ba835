import Cake from 'lucide-react-native/icons/cake';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MemberProfile, ProfilePreview} from '../../../api/schema';
import {CoverPanel} from '../../../components/layout/CoverPanel';
import {Column, Row} from '../../../components/layout/Stack';
import {MemberBadge} from '../../../components/people/UserName';
import {Text} from '../../../components/Text';
import {formatDate, formatDistance, joinDetails} from '../../../utils/format';
import {PHOTO_VERIFIED_RANK, VOUCHED_RANK} from '../ranks';
import {FactLine} from './FactLine';
import {KinkTags} from './KinkTags';
import {PhotoPager} from './PhotoPager';

// Birthdays arrive without a year; a leap year can hold 29 February.
const LEAP_YEAR = 2000;

interface ProfileProps {
  profile: MemberProfile | ProfilePreview;
}

const ProfileHeading = ({profile}: ProfileProps) => {
  const {t} = useTranslation('profile');
  const {displayName: name, age, distanceKm} = profile;
  const details = joinDetails(
    profile.pronouns,
    profile.city,
    typeof distanceKm === 'number' &&
      t('member.distance', {distance: formatDistance(distanceKm)}),
  );
  return (
    <Column style={styles.heading}>
      <Row gap="sm">
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.5}
          style={styles.name}>
          {age ? t('member.nameWithAge', {name, age}) : name}
        </Text>
        {profile.isMember && <MemberBadge size={22} />}
      </Row>
      {details ? (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      ) : null}
    </Column>
  );
};

const ProfileFacts = ({profile}: ProfileProps) => {
  const {t} = useTranslation('profile');
  const {verificationRank, lastActive, birthday} = profile;
  const isVerified = verificationRank >= PHOTO_VERIFIED_RANK;

  if (!isVerified && !lastActive && !birthday) {
    return null;
  }
  return (
    <Column gap="xs">
      {isVerified && (
        <FactLine
          icon={ShieldCheck}
          color="success"
          text={t(
            verificationRank >= VOUCHED_RANK
              ? 'verification.vouchedBadge'
              : 'verification.ranks.photo.title',
          )}
        />
      )}
      {lastActive && (
        <FactLine
          icon={lastActive === 'online' ? CircleDot : Clock}
          text={t(`member.${lastActive}`)}
        />
      )}
      {birthday && (
        <FactLine
          icon={Cake}
          text={t('member.birthday', {
            date: formatDate(
              new Date(LEAP_YEAR, birthday.month - 1, birthday.day),
              'dayMonth',
            ),
          })}
        />
      )}
    </Column>
  );
};

interface ProfileOverviewProps extends ProfileProps {
  /** Kinks that the profile also lists are highlighted. */
  viewerKinkIds: string[];
  /** A button beside the name. */
  action?: ReactNode;
  children: ReactNode;
}

/** The photos and fields, for both the real profile and its preview. */
export const ProfileOverview = ({
  profile,
  viewerKinkIds,
  action,
  children,
}: ProfileOverviewProps) => (
  <View>
    <PhotoPager photos={profile.photos} />
    <CoverPanel>
      <Row gap="md" style={styles.headingRow}>
        <ProfileHeading profile={profile} />
        {action}
      </Row>
      <ProfileFacts profile={profile} />
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      {profile.kinkIds?.length ? (
        <KinkTags kinkIds={profile.kinkIds} viewerKinkIds={viewerKinkIds} />
      ) : null}
      {children}
    </CoverPanel>
  </View>
);

const styles = StyleSheet.create({
  // The action moves to its own line before the name has to wrap.
  headingRow: {flexWrap: 'wrap'},
  heading: {flexGrow: 1, flexShrink: 1},
  name: {flexShrink: 1, minWidth: 0},
});
