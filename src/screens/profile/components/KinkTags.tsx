import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/buttons/Chip';
import {ChipGroup} from '../../../components/layout/ChipGroup';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {useKinkName} from '../../../hooks/useKinkName';

interface KinkTagsProps {
  kinkIds: string[];
  viewerKinkIds: string[];
}

export const KinkTags = ({kinkIds, viewerKinkIds}: KinkTagsProps) => {
  const {t} = useTranslation('profile');
  const getKinkName = useKinkName();
  const sharedIds = kinkIds.filter(id => viewerKinkIds.includes(id));
  const otherIds = kinkIds.filter(id => !sharedIds.includes(id));

  return (
    <Column gap="sm">
      {sharedIds.length > 0 && (
        <Text variant="overline" color="textMuted">
          {t('member.sharedKinks', {count: sharedIds.length})}
        </Text>
      )}
      <ChipGroup>
        {[...sharedIds, ...otherIds].map(id => (
          <Chip
            key={id}
            label={getKinkName(id)}
            isSelected={sharedIds.includes(id)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
};
