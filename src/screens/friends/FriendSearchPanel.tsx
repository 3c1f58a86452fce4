import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import BookUser from 'lucide-react-native/icons/book-user';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useAdapters } from '../../adapters/adapters';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormTextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { SettingsRow } from '../settings/SettingsRow';
import { PhoneSearchForm } from './PhoneSearchForm';
import { type SearchResult, useFriendSearch } from './useFriendSearch';

interface FriendSearchPanelProps {
  onInvite: () => void;
  onResult: (result: SearchResult) => void;
}

export function FriendSearchPanel({ onInvite, onResult }: FriendSearchPanelProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useAdapters();
  const search = useFriendSearch(onResult);
  const { control, handleSubmit } = useForm<PhoneSearchForm>({
    resolver: classValidatorResolver(PhoneSearchForm),
    defaultValues: { phone: '' },
  });
  const submitPhone = handleSubmit(({ phone }) => {
    Keyboard.dismiss();
    return search.searchByPhone(phone);
  });

  return (
    <>
      <Row isTopAligned>
        <Stack isFlexible>
          <FormTextField
            control={control}
            name="phone"
            label={t('friends.phone.label')}
            placeholder="+7 900 123-45-67"
            inputMode="tel"
            enterKeyHint="search"
            onSubmitEditing={() => submitPhone()}
          />
        </Stack>
        <Button
          label={t('friends.phone.submit')}
          isSmall
          isLoading={search.activeSource === 'phone'}
          onPress={submitPhone}
          style={styles.submit}
        />
      </Row>
      {search.isContactAccessDenied && (
        <Notice icon={BookUser} text={t('friends.contacts.denied')} />
      )}
      <RowGroup>
        {contacts && !search.isContactAccessDenied && (
          <SettingsRow
            icon={BookUser}
            title={t('friends.contacts.action')}
            isLoading={search.activeSource === 'contacts'}
            onPress={() => search.searchContacts(contacts)}
          />
        )}
        <SettingsRow icon={Link} title={t('friends.invite.action')} onPress={onInvite} />
      </RowGroup>
    </>
  );
}

// Level with the input, below its label.
const styles = StyleSheet.create({ submit: { marginTop: 27 } });
