import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../lib/dates';
import { useAppSelector } from '../../../store/hooks';
import { isFullySaved, selectSavedTrip } from '../../../store/savedTrips/slice';

/** Renders nothing for a trip that is not saved on this device. */
export function SavedStatus({ tripId }: { tripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const savedTrip = useAppSelector(state => selectSavedTrip(state, tripId));
  if (!savedTrip) {
    return null;
  }
  const isComplete = isFullySaved(savedTrip);
  const color = isComplete ? 'accentText' : 'warningText';
  return (
    <Row>
      <Icon icon={isComplete ? CloudCheck : CloudDownload} color={color} size={16} />
      <Text variant="metadata" color={color} style={styles.text}>
        {t(isComplete ? 'tripPlan.saved.complete' : 'tripPlan.saved.partial', {
          time: formatDateTime(savedTrip.trip.fetchedAt),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
