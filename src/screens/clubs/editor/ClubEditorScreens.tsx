import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useCreateClubMutation,
  useGetClubQuery,
  useUpdateClubMutation,
} from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useCurrentUser } from '../../../store/hooks';
import { ClubEditor } from './ClubEditor';
import { ClubForm } from './ClubForm';

export function NewClubScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionIds } = useCurrentUser();
  const [createClub] = useCreateClubMutation();
  const [id] = useState(() => createUuid());
  return (
    <Screen>
      <ClubEditor
        title={t('clubs.editor.newTitle')}
        submitLabel={t('clubs.editor.create')}
        defaultValues={{ ...new ClubForm(), regionId: regionIds[0] ?? '' }}
        saveValues={values => createClub({ clubCreate: { ...values, id } }).unwrap()}
        onSaved={() => navigation.dispatch(StackActions.replace('Club', { clubId: id }))}
      />
    </Screen>
  );
}

export function EditClubScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const id = route.params.clubId;
  const query = useGetClubQuery({ id });
  const [updateClub] = useUpdateClubMutation();
  const title = t('clubs.editor.editTitle');
  return (
    <QueryScreen query={query} title={title} skeleton="rows" onBack={goBack}>
      {({ name, description, regionId, photoUrl, isClosed, requestCount }) => (
        <ClubEditor
          title={title}
          submitLabel={t('common.save')}
          defaultValues={{ name, description, regionId, photoUrl, isClosed }}
          requestCount={requestCount}
          saveValues={values => updateClub({ id, clubUpdate: { ...values } }).unwrap()}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  );
}
