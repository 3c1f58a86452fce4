import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useCreateListingMutation,
  useGetListingQuery,
  useUpdateListingMutation,
} from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { selectVehicle } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';
import { ListingEditor } from './ListingEditor';
import { ListingForm, toListingForm, toVehicleListingForm } from './ListingForm';

export function NewListingScreen({
  route,
}: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createListing] = useCreateListingMutation();
  const vehicle = useAppSelector(state => selectVehicle(state, route.params?.vehicleId ?? ''));
  // A retry after a lost response sends the same id, so it creates no second listing.
  const [id] = useState(() => createUuid());
  return (
    <Screen>
      <ListingEditor
        // A link can open the screen before the garage is loaded.
        key={vehicle?.id}
        title={t('market.editor.newTitle')}
        submitLabel={t('market.editor.publish')}
        defaultValues={vehicle ? toVehicleListingForm(vehicle) : { ...new ListingForm() }}
        saveListing={fields => createListing({ listingCreate: { ...fields, id } })}
        onSaved={() => navigation.dispatch(StackActions.replace('Listing', { listingId: id }))}
      />
    </Screen>
  );
}

export function EditListingScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const id = route.params.listingId;
  const query = useGetListingQuery({ id });
  const [updateListing] = useUpdateListingMutation();
  const title = t('market.editor.editTitle');
  return (
    <QueryScreen query={query} title={title} skeleton="rows" onBack={goBack}>
      {listing => (
        <ListingEditor
          title={title}
          submitLabel={t('common.save')}
          defaultValues={toListingForm(listing)}
          saveListing={listingUpdate => updateListing({ id, listingUpdate })}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  );
}
