import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useGetPlaceQuery,
  useProposePlaceMutation,
  useUpdatePlaceMutation,
} from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { PlaceEditor } from './PlaceEditor';
import { PlaceForm, toPlaceForm } from './PlaceForm';

export function ProposePlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [proposePlace] = useProposePlaceMutation();
  // A retry after a lost response sends the same id, so it creates no second place.
  const [id] = useState(() => createUuid());
  return (
    <Screen>
      <PlaceEditor
        title={t('places.propose')}
        notice={t('places.form.moderationHint')}
        submitLabel={t('places.form.submit')}
        defaultValues={{ ...new PlaceForm() }}
        savePlace={fields => proposePlace({ placeCreate: { ...fields, id } }).unwrap()}
        onSaved={() => navigation.dispatch(StackActions.replace('Place', { placeId: id }))}
      />
    </Screen>
  );
}

export function EditPlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = route.params.placeId;
  const query = useGetPlaceQuery({ id });
  const [updatePlace] = useUpdatePlaceMutation();
  return (
    <QueryScreen query={query} title={t('places.edit')} skeleton="rows" onBack={navigation.goBack}>
      {place => (
        <PlaceEditor
          title={t('places.edit')}
          notice={t(
            place.status === 'approved'
              ? 'common.approval.editNotice'
              : 'places.form.moderationHint',
          )}
          submitLabel={t('common.save')}
          defaultValues={toPlaceForm(place)}
          savePlace={placeUpdate => updatePlace({ id, placeUpdate }).unwrap()}
          onSaved={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
