import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useOperator} from '../../../api/operator';
import {Button} from '../../../components/buttons/Button';
import {QueryBoundary} from '../../../components/feedback/QueryBoundary';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {showErrorToast} from '../../../components/feedback/toast';
import {Card} from '../../../components/layout/Card';
import {LabelledText} from './LabelledText';

export const OperatorCard = () => {
  const {t} = useTranslation('legal');
  return (
    <QueryBoundary
      query={useOperator()}
      skeleton={<RowsSkeleton rowCount={2} />}>
      {({name, address, email}) => (
        <Card>
          <LabelledText
            label={t('contact.operator')}
            text={[name, address, email].join('\n')}
          />
          <Button
            variant="tinted"
            icon={Mail}
            label={t('contact.sendEmail')}
            onPress={() =>
              Linking.openURL(`mailto:${email}`).catch(showErrorToast)
            }
          />
        </Card>
      )}
    </QueryBoundary>
  );
};
