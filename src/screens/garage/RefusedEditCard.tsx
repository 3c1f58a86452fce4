import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceEntryDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatShortDate } from '../../lib/dates';
import { formatMoney, formatNumber } from '../../lib/numbers';
import { editDiscarded, type QueuedEdit, refusalChanged } from '../../store/garage/outbox';
import { useAppDispatch } from '../../store/hooks';
import { formatJobs } from './garageText';

function formatEntry({ jobCodes, date, reading, cost, note }: ServiceEntryDetail): string {
  return [
    formatJobs(jobCodes),
    formatShortDate(date),
    formatNumber(reading),
    formatMoney(cost),
    note,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function RefusedEditCard({ item }: { item: QueuedEdit }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { edit, refusal, subject } = item;

  function getReason(): string {
    if (refusal?.code === 'not_found') {
      return t('garage.sync.deletedElsewhere');
    }
    return refusal?.fields?.date === 'future'
      ? t('garage.validation.futureDate')
      : getErrorMessage(refusal);
  }

  async function discardEdit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('garage.sync.discardTitle'),
      message: t('common.discard.message'),
      confirmLabel: t('garage.sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(editDiscarded(item));
    }
  }

  return (
    <Card isPadded>
      <Row role="alert" accessible isTopAligned gap="md">
        <IconTile icon={CircleAlert} tone="danger" />
        <Stack gap="xs" isFlexible>
          <Text variant="row">{t(`garage.sync.refused.${edit.type}`, { subject })}</Text>
          {edit.type === 'createEntry' && <Text variant="metadata">{formatEntry(edit.entry)}</Text>}
          <Text variant="caption" color="dangerText">
            {getReason()}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Stack isFlexible>
          <Button
            isSmall
            variant="secondary"
            label={t('common.retry')}
            onPress={() => dispatch(refusalChanged({ id: item.id }))}
          />
        </Stack>
        <Stack isFlexible>
          <Button isSmall variant="danger" label={t('garage.sync.discard')} onPress={discardEdit} />
        </Stack>
      </Row>
    </Card>
  );
}
