import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGoBack} from '../../hooks/useGoBack';
import {spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Text} from '../Text';
import {PastCoverContext} from './coverScroll';
import {Column} from './Stack';

export interface ScreenHeaderProps {
  /**
   * `tab`: large title, no back button. `detail`: back button. `modal`: close
   * button. `overlay`: buttons float over a cover picture, and the title
   * appears once the cover has scrolled away.
   */
  variant?: 'tab' | 'detail' | 'modal' | 'overlay';
  /** A string, or an element such as the logo. */
  title?: ReactNode;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the back arrow. Defaults to true for `modal`. */
  hasCloseButton?: boolean;
  onBack?: () => void;
}

export const ScreenHeader = ({
  variant = 'detail',
  title,
  actions,
  hasCloseButton = variant === 'modal',
  onBack,
}: ScreenHeaderProps) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isPastCover = useContext(PastCoverContext);
  const visibleTitle = variant === 'overlay' && !isPastCover ? null : title;

  return (
    <View style={[styles.header, styles[variant], {marginTop: insets.top}]}>
      {variant !== 'tab' && (
        <IconButton
          icon={hasCloseButton ? X : ChevronLeft}
          label={t(hasCloseButton ? 'actions.close' : 'actions.back')}
          variant={variant === 'overlay' ? 'overlay' : 'plain'}
          onPress={onBack ?? goBack}
        />
      )}
      <Column isFlexible style={styles.title}>
        {typeof visibleTitle === 'string' ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'display' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {visibleTitle}
          </Text>
        ) : (
          visibleTitle
        )}
      </Column>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 6,
  },
  tab: {paddingLeft: spacing.lg},
  detail: {},
  modal: {},
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  title: {pointerEvents: 'box-none'},
});
