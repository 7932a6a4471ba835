import {useState} from 'react';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {ReportSheet} from './components/ReportSheet';

const ReportScreen = ({route}: ScreenProps<'Report'>) => {
  const goBack = useGoBack();
  const [isOpen, setIsOpen] = useState(true);
  const {targetType, targetId, userId} = route.params;
  return (
    <ReportSheet
      {...{targetType, targetId, userId, isOpen}}
      onClose={() => setIsOpen(false)}
      onClosed={goBack}
    />
  );
};

export default ReportScreen;
