import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {useHasLargeText} from '../../../theme/fontScale';

interface LiftBanButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Shrinks to an icon where its label would truncate the member's name. */
export const LiftBanButton = ({isLoading, onPress}: LiftBanButtonProps) => {
  const {t} = useTranslation('events');
  const commonProps = {label: t('bans.lift'), onPress};
  return useHasLargeText() ? (
    <IconButton
      {...commonProps}
      icon={Undo}
      color="accent"
      isDisabled={isLoading}
    />
  ) : (
    <Button
      {...commonProps}
      variant="secondary"
      isCompact
      isLoading={isLoading}
    />
  );
};
