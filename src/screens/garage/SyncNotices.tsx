import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import {
  selectIsGarageFetched,
  selectPendingEdits,
  selectRefusedEdits,
} from '../../store/garage/selectors';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { RefusedEditCard } from './RefusedEditCard';

function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFailed = useAppSelector(state => state.garageSync.error !== null);
  const isFetched = useAppSelector(selectIsGarageFetched);
  const count = useAppSelector(state => selectPendingEdits(state).length);
  if ((isOnline && !hasFailed) || (count === 0 && !isFetched)) {
    return null;
  }
  const cause = isOnline ? t('garage.sync.unreachable') : t('common.errors.network');
  const effect = count > 0 ? t('garage.sync.pending', { count }) : t('garage.sync.savedCopy');
  return <Notice icon={CloudOff} text={`${cause}. ${effect}`} />;
}

/** Shows the edits that are waiting for a connection and those that the server refused. */
export function SyncNotices(): ReactElement {
  const refusedEdits = useAppSelector(selectRefusedEdits);
  return (
    <>
      <ConnectionNotice />
      {refusedEdits.map(item => (
        <RefusedEditCard key={item.id} item={item} />
      ))}
    </>
  );
}
