import {useTranslation} from 'react-i18next';

export const useKinkName = (): ((kinkId: string) => string) => {
  const {t} = useTranslation('kinks');
  return kinkId => t(`names.${kinkId}`, {defaultValue: kinkId});
};
