import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { useConfirm } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { selectGarage } from '../../../store/garage/selectors';
import { queueEdit, syncGarage } from '../../../store/garage/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { SyncNotices } from '../SyncNotices';
import { type ChecklistItem, listChecklistItems } from './checklistItems';
import { NewItemField } from './NewItemField';

function PackingProgress({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const checkedCount = items.filter(item => item.checked).length;

  async function resetChecklist(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('garage.checklist.resetTitle'),
      message: t('garage.checklist.resetMessage'),
      confirmLabel: t('garage.checklist.resetConfirm'),
    });
    if (isConfirmed) {
      dispatch(queueEdit({ type: 'resetChecklist' }, ''));
    }
  }

  return (
    <Card isPadded style={styles.progress}>
      <Text variant="cardTitle">
        {checkedCount === items.length
          ? t('garage.checklist.allPacked')
          : t('garage.checklist.packed', { checkedCount, totalCount: items.length })}
      </Text>
      <ProgressBar progress={checkedCount / items.length} />
      <Button
        isSmall
        variant="secondary"
        label={t('garage.checklist.reset')}
        isDisabled={checkedCount === 0}
        onPress={resetChecklist}
      />
    </Card>
  );
}

function ChecklistRow({ id, label, checked }: ChecklistItem): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function toggleItem(): void {
    dispatch(queueEdit({ type: 'saveChecklistItem', id, changes: { checked: !checked } }, label));
  }

  async function removeItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('garage.checklist.removeTitle'),
      message: label,
      confirmLabel: t('garage.checklist.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(queueEdit({ type: 'deleteChecklistItem', id }, label));
    }
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Checkbox label={label} isChecked={checked} onPress={toggleItem} style={styles.checkbox} />
      <IconButton
        icon={X}
        variant="plain"
        label={t('garage.checklist.remove', { label })}
        onPress={removeItem}
      />
    </Row>
  );
}

export function Checklist(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = listChecklistItems(useAppSelector(state => selectGarage(state).checklistItems));
  return (
    <ScrollBody onRefresh={() => dispatch(syncGarage())}>
      <SyncNotices />
      {items.length > 0 && <PackingProgress items={items} />}
      <NewItemField items={items} />
      {items.length > 0 ? (
        <RowGroup>
          {items.map(item => (
            <ChecklistRow key={item.id} {...item} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          title={t('garage.checklist.emptyTitle')}
          message={t('garage.checklist.emptyMessage')}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  row: { paddingRight: spacing.xs },
  checkbox: { flex: 1, paddingRight: 0 },
});
