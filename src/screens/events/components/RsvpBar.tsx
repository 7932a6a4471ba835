import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  isEventFull,
  useSetRsvp,
  type RsvpChoice,
} from '../../../api/eventRsvps';
import type {EventDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {confirmAction} from '../../../components/feedback/confirm';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

const CHOICES = ['going', 'interested', 'not'] as const;

export const RsvpBar = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const {mutate: setRsvp} = useSetRsvp(event.id);
  const {rsvpStatus, waitlistPosition} = event;
  const isWaitlisted = rsvpStatus === 'waitlisted';
  const currentChoice = isWaitlisted ? 'going' : rsvpStatus;
  const isFull = isEventFull(event);

  const getLabel = (choice: (typeof CHOICES)[number]) =>
    choice === 'going' && isFull && rsvpStatus !== 'going'
      ? t(isWaitlisted ? 'status.waitlisted' : 'rsvp.joinWaitlist')
      : t(`rsvp.${choice}`);

  const changeRsvp = async (choice: RsvpChoice) => {
    const wouldLosePlace = currentChoice === 'going' && isFull;
    const isConfirmed =
      !wouldLosePlace ||
      (await confirmAction({
        title: t('rsvp.giveUpTitle'),
        body: t('rsvp.giveUpBody'),
        confirmLabel: t('rsvp.giveUp'),
      }));
    if (isConfirmed) {
      setRsvp(choice);
    }
  };

  return (
    <>
      {isWaitlisted && waitlistPosition !== null && (
        <Text variant="caption" weight="semibold" align="center">
          {t('rsvp.waitlistPosition', {position: waitlistPosition})}
        </Text>
      )}
      <Row
        role="radiogroup"
        aria-label={t('rsvp.label')}
        style={styles.choices}>
        {CHOICES.map(choice => {
          const isSelected = choice === currentChoice;
          const unselectedVariant =
            choice === 'going' && !currentChoice ? 'tinted' : 'secondary';
          return (
            <Button
              key={choice}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              label={getLabel(choice)}
              icon={isSelected ? Check : undefined}
              variant={isSelected ? 'primary' : unselectedVariant}
              onPress={() => changeRsvp(isSelected ? null : choice)}
              style={styles.choice}
            />
          );
        })}
      </Row>
      <Text variant="small" weight="medium" color="textMuted" align="center">
        {t('rsvp.privacy')}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {flexWrap: 'wrap', gap: spacing.sm},
  choice: {flexGrow: 1, paddingHorizontal: 6},
});
