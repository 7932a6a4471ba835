import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {ReportSheet} from './components/ReportSheet';

// iOS cannot present the sheet's Modal while it is still presenting this route.
const PRESENTATION_DELAY_MS = Platform.OS === 'ios' ? 200 : 0;

const ReportScreen = ({route}: ScreenProps<'Report'>) => {
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(false);
  const {targetType, targetId, userId} = route.params;

  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ReportSheet
      {...{targetType, targetId, userId, isOpen}}
      onClose={() => setIsOpen(false)}
      onClosed={goBack}
    />
  );
};

export default ReportScreen;
