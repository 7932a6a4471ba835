import {useField} from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Chip} from '../../../components/buttons/Chip';
import {Field} from '../../../components/inputs/Field';
import {KinkPicker} from '../../../components/kinks/KinkPicker';
import {ChipGroup} from '../../../components/layout/ChipGroup';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useKinkName} from '../../../hooks/useKinkName';

export const KinksField = () => {
  const {t} = useTranslation(['auth', 'common']);
  const getKinkName = useKinkName();
  const [{value: kinkIds}, , {setValue: setKinkIds}] =
    useField<string[]>('kinkIds');
  const [sheet, openSheet] = useSheet();
  return (
    <Field label={t('profile.kinks')}>
      <ChipGroup>
        {kinkIds.map(id => (
          <Chip key={id} label={getKinkName(id)} isSelected />
        ))}
        <Chip
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={openSheet}
        />
      </ChipGroup>
      <BottomSheet
        {...sheet}
        isTall
        title={t('profile.kinks')}
        footer={
          <Button label={t('common:actions.done')} onPress={sheet.onClose} />
        }>
        <KinkPicker selectedIds={kinkIds} onChange={ids => setKinkIds(ids)} />
      </BottomSheet>
    </Field>
  );
};
