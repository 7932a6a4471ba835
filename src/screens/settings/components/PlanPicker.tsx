import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceCard} from '../../../components/inputs/ChoiceCard';
import {Text} from '../../../components/Text';
import type {Plan, Product} from '../../../services/providers';
import {spacing} from '../../../theme';

const MONTHS_PER_YEAR = 12;

interface PlanPickerProps {
  products: Product[];
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export const PlanPicker = ({
  products,
  selectedPlan,
  onSelect,
}: PlanPickerProps) => {
  const {t, i18n} = useTranslation('membership');
  const monthlyPrice = products.find(({plan}) => plan === 'monthly')?.price;

  const describeProduct = ({plan, price, currencyCode}: Product) => {
    const {format} = new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency: currencyCode,
    });
    if (plan === 'monthly') {
      return {
        name: t('plans.monthly'),
        price: format(price),
        note: t('plans.cancelAnyTime'),
      };
    }
    const pricePerMonth = price / MONTHS_PER_YEAR;
    const percent = monthlyPrice
      ? Math.floor((1 - pricePerMonth / monthlyPrice) * 100)
      : 0;
    return {
      name:
        percent > 0 ? t('plans.yearlySaving', {percent}) : t('plans.yearly'),
      price: format(price),
      note: t('plans.perMonth', {price: format(pricePerMonth)}),
    };
  };

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {products.map(product => {
        const {name, price, note} = describeProduct(product);
        const isSelected = product.plan === selectedPlan;
        return (
          <ChoiceCard
            key={product.plan}
            isSelected={isSelected}
            onSelect={() => onSelect(product.plan)}
            style={styles.plan}>
            <Text
              variant="overline"
              style={styles.name}
              color={isSelected ? 'accent' : 'textMuted'}>
              {name}
            </Text>
            <Text variant="title">{price}</Text>
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          </ChoiceCard>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  plans: {flexDirection: 'row', gap: spacing.md},
  plan: {flex: 1},
  // Keeps the prices level when only one name wraps.
  name: {flexGrow: 1},
});
