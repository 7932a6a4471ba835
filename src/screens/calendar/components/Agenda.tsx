import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Section} from '../../../components/layout/Section';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatDate} from '../../../utils/format';
import {groupByHeading, type AgendaEntry} from '../agenda';
import {AgendaItem} from './AgendaItem';

interface AgendaProps {
  /** The entries of the month. */
  entries: AgendaEntry[];
  /** Entries that end before this day are left out. */
  selectedDay: string | null;
}

export const Agenda = ({entries, selectedDay}: AgendaProps) => {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const shownEntries = entries.filter(
    entry => entry.toDate >= (selectedDay ?? ''),
  );

  if (entries.length === 0) {
    return (
      <EmptyState
        illustration="events"
        title={t('emptyMonth')}
        body={t('emptyBody')}
        action={{
          label: t('findEvents'),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Events',
              params: {pane: 'upcoming'},
            }),
        }}
      />
    );
  }

  return (
    <Column gap="lg" style={styles.agenda}>
      {selectedDay &&
        shownEntries.every(entry => entry.fromDate > selectedDay) && (
          <Section title={formatDate(selectedDay, 'weekdayDayMonth')}>
            <Text color="textMuted">{t('emptyDay')}</Text>
          </Section>
        )}
      {groupByHeading(shownEntries).map(([heading, group]) => (
        <Section key={heading} title={heading}>
          {group.map(entry => (
            <AgendaItem key={entry.key} entry={entry} />
          ))}
        </Section>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({agenda: {padding: spacing.lg}});
