import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useCreateTripMutation,
  useGetTripQuery,
  useUpdateTripMutation,
} from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useCurrentUser } from '../../../store/hooks';
import { TripEditor } from './TripEditor';
import { toTripForm, TripForm } from './TripForm';

export function NewTripScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionIds } = useCurrentUser();
  const [createTrip] = useCreateTripMutation();
  // A retry after a lost response sends the same id, so it creates no second trip.
  const [id] = useState(() => createUuid());
  return (
    <Screen>
      <TripEditor
        title={t('trips.editor.newTitle')}
        submitLabel={t('trips.editor.publish')}
        defaultValues={{ ...new TripForm(), regionId: regionIds[0] ?? '' }}
        saveTrip={fields =>
          createTrip({ tripCreate: { ...fields, id, status: 'published' } }).unwrap()
        }
        onSaved={() => navigation.dispatch(StackActions.replace('Trip', { tripId: id }))}
      />
    </Screen>
  );
}

export function EditTripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = route.params.tripId;
  const query = useGetTripQuery({ id });
  const [updateTrip] = useUpdateTripMutation();
  return (
    <QueryScreen
      query={query}
      title={t('trips.editor.editTitle')}
      skeleton="rows"
      onBack={navigation.goBack}
    >
      {trip => (
        <TripEditor
          title={t('trips.editor.editTitle')}
          submitLabel={t('common.save')}
          defaultValues={toTripForm(trip)}
          saveTrip={tripUpdate => updateTrip({ id, tripUpdate }).unwrap()}
          onSaved={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
