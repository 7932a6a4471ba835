import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Screen} from '../../../components/layout/Screen';
import {Column} from '../../../components/layout/Stack';
import {LogoMark} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {createStyles, spacing} from '../../../theme';
import {useFontScale} from '../../../theme/fontScale';

/** In a lower window the offer comes first, so that its price needs no scrolling. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 760;

const BENEFITS = [
  {key: 'guestLists', icon: UsersRound},
  {key: 'filters', icon: SlidersHorizontal},
  {key: 'badge', icon: BadgeCheck},
] as const;

interface PaywallLayoutProps {
  title: string;
  subtitle?: string;
  /** Replaces the logo. */
  emblem?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export const PaywallLayout = ({
  title,
  subtitle,
  emblem,
  footer,
  children,
}: PaywallLayoutProps) => {
  const {t} = useTranslation('membership');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOfferFirst =
    useWindowDimensions().height / useFontScale() <
    MIN_HEIGHT_FOR_BENEFITS_FIRST;
  return (
    <Screen
      variant="overlay"
      layout="scroll"
      hasCloseButton
      title={t('name')}
      footer={footer}>
      <Column gap="md" style={[styles.header, {paddingTop: insets.top + 56}]}>
        {emblem ?? <LogoMark width={84} color="onMedia" />}
        <Text
          role="heading"
          variant="display"
          color="onMedia"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
        <Text color="onNavyMuted" align="center">
          {subtitle ?? t('alwaysFree')}
        </Text>
      </Column>
      <Column gap="lg" style={styles.content}>
        {isOfferFirst && children}
        <Column>
          {BENEFITS.map(({key, icon}) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`benefits.${key}`)}
              subtitle={t(`benefits.${key}Hint`)}
            />
          ))}
        </Column>
        {!isOfferFirst && children}
      </Column>
    </Screen>
  );
};

const useStyles = createStyles(({colors}) => ({
  header: {
    alignItems: 'center',
    padding: spacing.xl,
    backgroundColor: colors.navy,
  },
  title: {maxWidth: 280},
  content: {padding: spacing.lg},
}));
