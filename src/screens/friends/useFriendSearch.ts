import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contacts } from '../../adapters/contacts';
import { type RelatedUser, useFindUsersByPhoneMutation } from '../../api/generated';
import { useConfirm } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { createPhoneBatches } from './phoneBatches';

type SearchSource = 'phone' | 'contacts';

export interface SearchResult {
  source: SearchSource;
  users: RelatedUser[];
}

export interface FriendSearch {
  /** The source of the search in progress. */
  activeSource: SearchSource | undefined;
  isContactAccessDenied: boolean;
  searchByPhone: (phone: string) => Promise<void>;
  searchContacts: (contacts: Contacts) => Promise<void>;
}

export function useFriendSearch(onResult: (result: SearchResult) => void): FriendSearch {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const [findUsers] = useFindUsersByPhoneMutation();
  const [activeSource, setActiveSource] = useState<SearchSource>();
  const [isContactAccessDenied, setIsContactAccessDenied] = useState(false);

  async function runSearch(
    source: SearchSource,
    readPhones: Contacts['readPhoneNumbers'],
  ): Promise<void> {
    if (activeSource) {
      return;
    }
    setActiveSource(source);
    const users: RelatedUser[] = [];
    try {
      const texts = await readPhones();
      if (texts === null) {
        setIsContactAccessDenied(true);
        return;
      }
      for (const phones of createPhoneBatches(texts)) {
        users.push(...(await findUsers({ phoneLookup: { phones } }).unwrap()).items);
      }
      onResult({ source, users });
    } catch (error) {
      toast.showError(error);
      // An address book above the daily limit still gets the matches of its first batches.
      if (users.length > 0) {
        onResult({ source, users });
      }
    } finally {
      setActiveSource(undefined);
    }
  }

  return {
    activeSource,
    isContactAccessDenied,
    searchByPhone: phone => runSearch('phone', async () => [phone]),
    async searchContacts(contacts) {
      const hasConsent = await confirm({
        title: t('friends.contacts.consentTitle'),
        message: t('friends.contacts.consentMessage'),
        confirmLabel: t('common.continue'),
      });
      if (hasConsent) {
        await runSearch('contacts', contacts.readPhoneNumbers);
      }
    },
  };
}
