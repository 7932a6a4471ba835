import {createContext, useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Card} from '../../../src/components/layout/Card';
import {Section} from '../../../src/components/layout/Section';
import {Column} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {createStyles, spacing} from '../../../src/theme';
import {useShortcuts} from '../useShortcuts';

const MAX_CONTENT_WIDTH = 860;

/** Whether the moderator has revealed the media of the selected item. */
export const RevealContext = createContext({
  isRevealed: false,
  toggleReveal: () => {},
});

interface DetailPaneProps {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

export const DetailPane = ({
  title,
  subtitle,
  footer,
  children,
}: DetailPaneProps) => {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleReveal = () => setIsRevealed(!isRevealed);
  useShortcuts({v: toggleReveal});

  return (
    <RevealContext value={{isRevealed, toggleReveal}}>
      <ScrollView
        tabIndex={0}
        style={styles.body}
        contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        {children}
      </ScrollView>
      {footer ? (
        <ScrollView
          style={styles.footer}
          contentContainerStyle={styles.footerContent}>
          {footer}
        </ScrollView>
      ) : null}
    </RevealContext>
  );
};

export const DetailCard = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
};

const useStyles = createStyles(({colors}) => ({
  body: {flex: 1},
  content: {maxWidth: MAX_CONTENT_WIDTH, gap: spacing.lg, padding: spacing.xl},
  card: {padding: spacing.lg},
  footerContent: {paddingHorizontal: spacing.xl, paddingVertical: spacing.md},
  footer: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
