import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceCard} from '../../../components/inputs/ChoiceCard';
import {Column, Row} from '../../../components/layout/Stack';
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
      name: t('plans.yearly'),
      saving: percent > 0 ? t('plans.saving', {percent}) : undefined,
      price: format(price),
      note: t('plans.perMonth', {price: format(pricePerMonth)}),
    };
  };

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {products.map(product => {
        const {name, price, note, saving} = describeProduct(product);
        return (
          <ChoiceCard
            key={product.plan}
            isSelected={product.plan === selectedPlan}
            onSelect={() => onSelect(product.plan)}>
            <Row gap="md">
              <Column isFlexible>
                <Text weight="bold">{name}</Text>
                <Text variant="caption" color="textMuted">
                  {note}
                </Text>
              </Column>
              <Column style={styles.offer}>
                <Text variant="title" maxFontSizeMultiplier={1.5}>
                  {price}
                </Text>
                {saving ? (
                  <Text
                    variant="overline"
                    maxFontSizeMultiplier={1.5}
                    color="accent">
                    {saving}
                  </Text>
                ) : null}
              </Column>
            </Row>
          </ChoiceCard>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  plans: {gap: spacing.sm},
  offer: {alignItems: 'flex-end'},
});
