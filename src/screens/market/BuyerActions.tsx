import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingDetail } from '../../api/generated';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useConfig } from '../../config';
import { useOpenDirectChat } from '../chats/useOpenDirectChat';

export function BuyerActions({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { webUrl } = useConfig();
  const openDirectChat = useOpenDirectChat();
  const [isOpening, setIsOpening] = useState(false);
  const isSold = listing.status === 'sold';

  async function messageSeller(): Promise<void> {
    const url = `${webUrl}/market/${listing.id}`;
    setIsOpening(true);
    await openDirectChat(listing.sellerId, {
      draft: t('market.messageDraft', { title: listing.title, url }),
    });
    setIsOpening(false);
  }

  return (
    <BottomBar>
      <Button
        label={t(isSold ? 'market.alreadySold' : 'market.messageSeller')}
        icon={isSold ? undefined : MessageCircle}
        isDisabled={isSold}
        isLoading={isOpening}
        onPress={messageSeller}
      />
    </BottomBar>
  );
}
