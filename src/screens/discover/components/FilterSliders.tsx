import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import type {PeopleFilters} from '../../../store/discoverSlice';
import {Slider} from './Slider';

const RADIUS_STOPS_KM = [1, 2, 5, 10, 15, 25, 50, 100, 250, 500, null];
const MIN_AGE = 18;
/** The slider's last stop, which sets no upper limit. */
const MAX_AGE = 80;

export interface FilterControlProps {
  filters: PeopleFilters;
  onChange: (changes: Partial<PeopleFilters>) => void;
}

interface FilterGroupProps {
  title: string;
  valueText?: string;
  children: ReactNode;
}

export const FilterGroup = ({title, valueText, children}: FilterGroupProps) => (
  <Column gap="sm">
    <Row gap="md">
      <Column isFlexible>
        <Text weight="bold">{title}</Text>
      </Column>
      <Text variant="caption" color="textMuted">
        {valueText}
      </Text>
    </Row>
    {children}
  </Column>
);

export const RadiusSlider = ({filters, onChange}: FilterControlProps) => {
  const {t} = useTranslation('discover');
  const label = t('filters.distance');
  const valueText = filters.radiusKm
    ? t('filters.upTo', {km: filters.radiusKm})
    : t('filters.anyDistance');
  const thumb = {
    label,
    valueText,
    value: RADIUS_STOPS_KM.indexOf(filters.radiusKm),
    onChange: (index: number) => onChange({radiusKm: RADIUS_STOPS_KM[index]}),
  };
  return (
    <FilterGroup title={label} valueText={valueText}>
      <Slider min={0} max={RADIUS_STOPS_KM.length - 1} thumbs={[thumb]} />
    </FilterGroup>
  );
};

export const AgeSlider = ({filters, onChange}: FilterControlProps) => {
  const {t} = useTranslation('discover');
  const min = filters.minAge ?? MIN_AGE;
  const max = filters.maxAge ?? MAX_AGE;
  const openEndedText = filters.minAge
    ? t('filters.ageFrom', {min})
    : t('filters.anyAge');
  const lowerThumb = {
    label: t('filters.minAge'),
    value: min,
    valueText: String(min),
    onChange: (age: number) => onChange({minAge: age > MIN_AGE ? age : null}),
  };
  const upperThumb = {
    label: t('filters.maxAge'),
    value: max,
    valueText: String(max),
    onChange: (age: number) => onChange({maxAge: age < MAX_AGE ? age : null}),
  };
  return (
    <FilterGroup
      title={t('filters.age')}
      valueText={
        filters.maxAge ? t('filters.ageRange', {min, max}) : openEndedText
      }>
      <Slider min={MIN_AGE} max={MAX_AGE} thumbs={[lowerThumb, upperThumb]} />
    </FilterGroup>
  );
};
