import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  value: string;
  onChange: (query: string) => void;
  label?: string;
  autoFocus?: boolean;
}

export const SearchField = ({
  value,
  onChange,
  label,
  autoFocus,
}: SearchFieldProps) => {
  const {t} = useTranslation();
  return (
    <TextField
      label={label ?? t('actions.search')}
      isLabelHidden
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size={18}
            color="textMuted"
            label={t('actions.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
};
