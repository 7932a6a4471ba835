import {useTranslation} from 'react-i18next';
import type {EventType} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Field} from '../../../components/inputs/Field';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {EVENT_TYPE_ICONS, EVENT_TYPES} from '../components/EventCover';

interface TypeFieldProps {
  value: EventType;
  onChange: (type: EventType) => void;
}

export const TypeField = ({value, onChange}: TypeFieldProps) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  return (
    <Field label={t('form.type')}>
      <Row role="radiogroup" aria-label={t('form.type')} style={styles.tiles}>
        {EVENT_TYPES.map(type => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            haptic="selection"
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.selectedTile]}>
            <Icon icon={EVENT_TYPE_ICONS[type]} size={22} color={type} />
            <Text variant="caption" weight="semibold">
              {t(`types.${type}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
};

const useStyles = createStyles(({colors}) => ({
  tiles: {flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selectedTile: {borderColor: colors.brand, backgroundColor: colors.accentTint},
}));
