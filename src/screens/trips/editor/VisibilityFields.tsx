import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type TripVisibility, useListClubsQuery } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/forms/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { type TripForm, VALIDATE_AT_ONCE } from './TripForm';

const VISIBILITIES: TripVisibility[] = ['open', 'club', 'link'];
const CLUB_LIMIT = 100;

export function VisibilityFields({ form }: { form: UseFormReturn<TripForm> }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const visibility = useController({ control, name: 'visibility' }).field.value;
  const clubId = useController({ control, name: 'clubId' });
  const clubsQuery = useListClubsQuery(
    { scope: 'administered', limit: CLUB_LIMIT },
    { refetchOnReconnect: true },
  );
  const clubs = clubsQuery.data?.items;

  function changeVisibility(value: TripVisibility): void {
    const onlyClubId = clubs?.length === 1 ? clubs[0]?.id : undefined;
    setValue('visibility', value, VALIDATE_AT_ONCE);
    setValue('clubId', clubId.field.value || (onlyClubId ?? ''), { shouldValidate: true });
  }

  function renderClubs(): ReactElement {
    if (clubs === undefined) {
      return (
        <Button
          variant="secondary"
          isSmall
          label={t('trips.editor.loadClubs')}
          isLoading={clubsQuery.isFetching}
          onPress={clubsQuery.refetch}
        />
      );
    }
    return clubs.length === 0 ? (
      <Text color="textSecondary">{t('trips.editor.noClubs')}</Text>
    ) : (
      <RowGroup>
        {clubs.map(club => (
          <Checkbox
            key={club.id}
            role="radio"
            label={club.name}
            isChecked={club.id === clubId.field.value}
            onPress={() => setValue('clubId', club.id, VALIDATE_AT_ONCE)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <Field
        label={t('trips.editor.visibility')}
        hint={t(`trips.editor.visibilityHints.${visibility}`)}
      >
        <SegmentedControl
          radioGroupLabel={t('trips.editor.visibility')}
          options={VISIBILITIES.map(value => ({ value, label: t(`trips.visibility.${value}`) }))}
          value={visibility}
          onChange={changeVisibility}
        />
      </Field>
      {visibility === 'club' && (
        <Field label={t('trips.editor.club')} errorKey={clubId.fieldState.error?.message}>
          {renderClubs()}
        </Field>
      )}
    </>
  );
}
