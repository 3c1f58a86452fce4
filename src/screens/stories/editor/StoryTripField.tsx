import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTripQuery } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/forms/SelectField';
import { ListRow } from '../../../components/ListRow';
import { ModalScreen } from '../../../components/ModalScreen';
import { PagedList } from '../../../components/PagedList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { formatDateRange } from '../../../lib/dates';

const SCOPES = ['past', 'upcoming'] as const;

interface StoryTripFieldProps {
  value: string | null;
  onChange: (tripId: string | null) => void;
}

export function StoryTripField({ value, onChange }: StoryTripFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const trip = useGetTripQuery({ id: value ?? '' }, { skip: !value }).currentData;
  return (
    <Stack gap="xs">
      <SelectField
        label={t('stories.editor.trip')}
        hint={t('stories.editor.tripHint')}
        valueText={value ? (trip?.title ?? t('stories.editor.tripChosen')) : ''}
        onPress={() => setIsOpen(true)}
      />
      {value && (
        <Button
          variant="text"
          isSmall
          label={t('stories.editor.removeTrip')}
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && (
        <ModalScreen title={t('stories.editor.myTrips')} onClose={() => setIsOpen(false)}>
          <TripChoices
            onChoose={tripId => {
              onChange(tripId);
              setIsOpen(false);
            }}
          />
        </ModalScreen>
      )}
    </Stack>
  );
}

function TripChoices({ onChoose }: { onChoose: (tripId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('past');
  return (
    <PagedList
      list={usePagedList('listMyTrips', { scope })}
      layout="rows"
      header={
        <SegmentedControl
          options={SCOPES.map(value => ({ value, label: t(`stories.editor.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      }
      renderItem={trip => (
        <ListRow
          title={trip.title}
          subtitle={formatDateRange(trip.startDate, trip.endDate)}
          onPress={() => onChoose(trip.id)}
        />
      )}
      emptyState={
        <EmptyState
          title={t('stories.editor.noTripsTitle')}
          message={t('stories.editor.noTripsMessage')}
        />
      }
    />
  );
}
