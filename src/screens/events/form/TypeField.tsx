import {useTranslation} from 'react-i18next';
import type {EventType} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/Icon';
import {Field} from '../../../components/inputs/Field';
import {Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';
import {EVENT_TYPE_ICONS, EVENT_TYPES} from '../components/EventCover';

interface TypeFieldProps {
  value: EventType;
  onChange: (type: EventType) => void;
}

export const TypeField = ({value, onChange}: TypeFieldProps) => {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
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
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              type === value && styles.selectedTile,
            ]}>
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
  wideTile: {flexBasis: '40%'},
  selectedTile: {borderColor: colors.brand, backgroundColor: colors.accentTint},
}));
