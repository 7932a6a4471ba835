import {Entrance} from '../../../../components/feedback/Entrance';
import {createStyles, radii, spacing} from '../../../../theme';
import {useIsPeerTyping} from '../../hooks/useTyping';
import {PulsingDot} from '../PulsingDot';

const DOT_DELAYS_MS = [0, 160, 320];

/** Decorative: the thread's title says the same in words. */
export const TypingBubble = ({conversationId}: {conversationId: string}) => {
  const styles = useStyles();
  const isTyping = useIsPeerTyping(conversationId);
  return (
    isTyping && (
      <Entrance aria-hidden effect="slide" style={styles.bubble}>
        {DOT_DELAYS_MS.map(delayMs => (
          <PulsingDot key={delayMs} color="textMuted" delayMs={delayMs} />
        ))}
      </Entrance>
    )
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
