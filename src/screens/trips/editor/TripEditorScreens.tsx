import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TripDetail,
  useCreateTripMutation,
  useGetTripQuery,
  useUpdateTripMutation,
} from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useCurrentUser } from '../../../store/hooks';
import { TripEditor } from './TripEditor';
import { toDuplicateForm, toTripForm, TripForm } from './TripForm';
import { useUnsentTrip } from './useUnsentTrip';

export function NewTripScreen({
  route,
}: StaticScreenProps<{ clubId?: string } | undefined>): ReactElement {
  const { regionIds } = useCurrentUser();
  const clubId = route.params?.clubId ?? '';
  const visibility = clubId ? 'club' : 'open';
  return (
    <Screen>
      <NewTripEditor
        inputKey={`new:${clubId}`}
        defaultValues={{ ...new TripForm(), regionId: regionIds[0] ?? '', visibility, clubId }}
      />
    </Screen>
  );
}

export function DuplicateTripScreen({
  route,
}: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <TripLoader tripId={route.params.tripId} title={t('trips.editor.newTitle')}>
      {trip => (
        <NewTripEditor inputKey={`duplicate:${trip.id}`} defaultValues={toDuplicateForm(trip)} />
      )}
    </TripLoader>
  );
}

export function EditTripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = route.params.tripId;
  const [updateTrip] = useUpdateTripMutation();
  return (
    <TripLoader tripId={id} title={t('trips.editor.editTitle')}>
      {trip => (
        <TripEditor
          title={t('trips.editor.editTitle')}
          subtitle={t(
            trip.status === 'draft' ? 'trips.states.draft' : 'trips.editor.changesNotify',
          )}
          isPublished={trip.status !== 'draft'}
          defaultValues={toTripForm(trip)}
          saveTrip={(fields, status) => {
            // A track that is back in moderation reads as null, and must stay attached.
            const trackId = fields.trackId === trip.trackId ? undefined : fields.trackId;
            const tripUpdate = { ...fields, trackId, ...(status === 'published' && { status }) };
            return updateTrip({ id, tripUpdate }).unwrap();
          }}
          onSaved={navigation.goBack}
        />
      )}
    </TripLoader>
  );
}

interface NewTripEditorProps {
  defaultValues: TripForm;
  /** Tells this editor's stored input from that of one opened for another club or trip. */
  inputKey: string;
}

function NewTripEditor({ defaultValues, inputKey }: NewTripEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createTrip] = useCreateTripMutation();
  const { id, restoredValues, isStored, storeValues } = useUnsentTrip(inputKey);
  return (
    <TripEditor
      title={t('trips.editor.newTitle')}
      subtitle={isStored ? t('trips.editor.autosaved') : undefined}
      defaultValues={{ ...defaultValues, ...restoredValues }}
      isRestored={restoredValues !== undefined}
      onEdit={storeValues}
      saveTrip={(fields, status) => createTrip({ tripCreate: { ...fields, id, status } }).unwrap()}
      onSaved={() => navigation.dispatch(StackActions.replace('Trip', { tripId: id }))}
    />
  );
}

interface TripLoaderProps {
  tripId: string;
  title: string;
  children: (trip: TripDetail) => ReactElement;
}

function TripLoader({ tripId, title, children }: TripLoaderProps): ReactElement {
  const navigation = useNavigation();
  const query = useGetTripQuery({ id: tripId });
  return (
    <QueryScreen query={query} title={title} skeleton="rows" onBack={navigation.goBack}>
      {children}
    </QueryScreen>
  );
}
