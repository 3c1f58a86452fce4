import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { TFunction } from 'i18next';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { formatMoney } from '../../lib/numbers';
import { FilterForm, toListingFilters } from './FilterForm';

interface FilterProps {
  values: FilterForm;
  onChange: (values: FilterForm) => void;
}

function describeFilters(t: TFunction, values: FilterForm): string {
  const { minPrice, maxPrice, city } = toListingFilters(values);
  return [
    city,
    typeof minPrice === 'number' && t('market.filters.from', { price: formatMoney(minPrice) }),
    typeof maxPrice === 'number' && t('market.filters.upTo', { price: formatMoney(maxPrice) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Names the active price and city filters, and opens their sheet. */
export function FilterChip({ values, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const description = describeFilters(t, values);

  function applyFilters(nextValues: FilterForm): void {
    Keyboard.dismiss();
    setIsOpen(false);
    onChange(nextValues);
  }

  return (
    <>
      <Chip
        role="button"
        icon={SlidersHorizontal}
        label={description || t('market.filters.title')}
        isSelected={description !== ''}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('market.filters.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FilterFields values={values} onChange={applyFilters} />
      </Sheet>
    </>
  );
}

function FilterFields({ values, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<FilterForm>({
    resolver: classValidatorResolver(FilterForm),
    defaultValues: { ...values },
  });
  const submitFilters = handleSubmit(onChange);
  return (
    <>
      <Row gap="md" isTopAligned>
        {(['minPrice', 'maxPrice'] as const).map(name => (
          <Stack key={name} isFlexible>
            <FormTextField
              control={control}
              name={name}
              label={t(`market.filters.${name}`)}
              inputMode="decimal"
              suffix="₽"
            />
          </Stack>
        ))}
      </Row>
      <FormTextField
        control={control}
        name="city"
        label={t('market.city')}
        placeholder={t('market.filters.anyCity')}
        autoCapitalize="words"
        enterKeyHint="search"
        onSubmitEditing={() => submitFilters()}
      />
      <Button label={t('market.filters.apply')} onPress={submitFilters} />
      <Button
        variant="text"
        isSmall
        label={t('market.filters.reset')}
        onPress={() => onChange(new FilterForm())}
      />
    </>
  );
}
