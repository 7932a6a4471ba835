import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  isEventFull,
  useSetRsvp,
  type RsvpChoice,
} from '../../../api/eventRsvps';
import type {EventDetail} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import {spacing} from '../../../theme';
import {RsvpButton} from './RsvpButton';

const CHOICES = ['going', 'interested', 'not'] as const;

export const RsvpBar = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const {mutate: setRsvp} = useSetRsvp(event.id);
  const {device} = usePlatform();
  const {rsvpStatus} = event;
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
      device.triggerHaptic?.(choice === 'going' ? 'success' : 'selection');
      setRsvp(choice);
    }
  };

  return (
    <>
      <Row
        role="radiogroup"
        aria-label={t('rsvp.label')}
        style={styles.choices}>
        {CHOICES.map(choice => (
          <RsvpButton
            key={choice}
            label={getLabel(choice)}
            isSelected={choice === currentChoice}
            isSuggested={choice === 'going' && !currentChoice}
            onPress={() => changeRsvp(choice === currentChoice ? null : choice)}
          />
        ))}
      </Row>
      <Text variant="small" weight="medium" color="textMuted" align="center">
        {t('rsvp.privacy')}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {flexWrap: 'wrap', gap: spacing.sm},
});
