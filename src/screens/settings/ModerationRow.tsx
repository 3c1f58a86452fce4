import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetQueueCountsQuery } from '../../api/generated';
import { useRefetchOnResume } from '../../components/useRefetchOnResume';
import { SettingsRow } from './SettingsRow';

/** The moderator's entry in More, with the number of items in all queues. */
export function ModerationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts, refetch } = useGetQueueCountsQuery();
  useRefetchOnResume(refetch);
  const count = counts ? counts.trackCount + counts.placeCount + counts.reportCount : 0;
  return (
    <SettingsRow
      icon={ShieldCheck}
      title={t('settings.more.moderation')}
      subtitle={count > 0 ? t('settings.more.queueSize', { total: count }) : undefined}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
