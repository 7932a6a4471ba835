import {useQueryClient} from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../src/components/buttons/IconButton';
import {OfflineBanner} from '../../src/components/feedback/OfflineBanner';
import {ScreenHeader} from '../../src/components/layout/ScreenHeader';
import {Row} from '../../src/components/layout/Stack';
import {TopTabs} from '../../src/components/layout/TopTabs';
import {useIsWideLayout} from '../../src/hooks/useIsWideLayout';
import {createStyles} from '../../src/theme';
import {consoleKey} from './api';
import {KeyHint} from './components/KeyHint';
import {AppealsSection} from './sections/AppealsSection';
import {AuditSection} from './sections/AuditSection';
import {CasesSection} from './sections/CasesSection';
import {ContentSection} from './sections/ContentSection';
import {MembersSection} from './sections/MembersSection';
import {VenuesSection} from './sections/VenuesSection';
import {VerificationsSection} from './sections/VerificationsSection';

const SECTIONS = {
  cases: CasesSection,
  content: ContentSection,
  appeals: AppealsSection,
  verifications: VerificationsSection,
  venues: VenuesSection,
  members: MembersSection,
  audit: AuditSection,
};
type SectionName = keyof typeof SECTIONS;

const Console = () => {
  const {t} = useTranslation('console');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const isWide = useIsWideLayout();
  const [sectionName, setSectionName] = useState<SectionName>('cases');
  const ActiveSection = SECTIONS[sectionName];

  return (
    <View style={styles.console}>
      <ScreenHeader
        title={t('title')}
        actions={
          <Row gap="lg">
            {isWide && (
              <>
                <KeyHint keyName="j" label={t('shortcuts.next')} />
                <KeyHint keyName="k" label={t('shortcuts.previous')} />
                <KeyHint keyName="v" label={t('shortcuts.media')} />
              </>
            )}
            <IconButton
              icon={RefreshCw}
              size={20}
              label={t('refresh')}
              onPress={() =>
                queryClient.invalidateQueries({queryKey: consoleKey})
              }
            />
          </Row>
        }
      />
      <TopTabs
        options={(Object.keys(SECTIONS) as SectionName[]).map(value => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={sectionName}
        onChange={setSectionName}
      />
      <OfflineBanner />
      <ActiveSection />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  console: {flex: 1, backgroundColor: colors.surface},
}));

export default Console;
