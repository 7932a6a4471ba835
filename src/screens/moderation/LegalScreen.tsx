import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/layout/IconTile';
import {Screen} from '../../components/layout/Screen';
import {Column, Row} from '../../components/layout/Stack';
import {Text} from '../../components/Text';
import {useIsCompactLayout} from '../../hooks/useIsCompactLayout';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {useHasLargeText} from '../../theme/fontScale';
import {OperatorCard} from './components/OperatorCard';
import {LEGAL_PAGES} from './legalPages';

const LegalScreen = ({route}: ScreenProps<'Legal'>) => {
  const {t} = useTranslation('legal');
  // In a compact layout, a one-word German or Dutch title would break mid-word.
  const isCompact = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  // A link can name any page.
  const isKnownPage = Object.keys(LEGAL_PAGES).includes(route.params.page);
  const page = isKnownPage ? route.params.page : 'rules';

  return (
    <Screen>
      <Column gap="sm">
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {t(`${page}.title`)}
        </Text>
        <Text color="textMuted">{t(`${page}.intro`)}</Text>
      </Column>
      {LEGAL_PAGES[page].map(([key, icon]) => (
        <Row key={key} gap="md" style={styles.section}>
          {!hasLargeText && <IconTile icon={icon} />}
          <Column gap="xs" isFlexible>
            <Text role="heading" variant="heading">
              {t(`${key}.heading`)}
            </Text>
            <Text selectable color="textMuted">
              {t(`${key}.body`)}
            </Text>
          </Column>
        </Row>
      ))}
      {page !== 'rules' && <OperatorCard />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: {alignItems: 'flex-start', paddingVertical: spacing.xs},
});

export default LegalScreen;
