import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { FormTextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { queueEdit } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { ChecklistItemForm } from './ChecklistItemForm';
import type { ChecklistItem } from './checklistItems';

export function NewItemField({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<ChecklistItemForm>({
    resolver: classValidatorResolver(ChecklistItemForm),
    defaultValues: { label: '' },
  });

  const addItem = form.handleSubmit(values => {
    const label = values.label.trim();
    if (items.some(item => item.label.toLowerCase() === label.toLowerCase())) {
      form.setError('label', { message: 'garage.validation.duplicateItem' });
      return;
    }
    dispatch(queueEdit({ type: 'saveChecklistItem', id: createUuid(), changes: { label } }, label));
    form.reset();
  });

  return (
    <Row isTopAligned>
      <Stack isFlexible>
        <FormTextField
          control={form.control}
          name="label"
          label={t('garage.checklist.newItem')}
          placeholder={t('garage.checklist.newItemExample')}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => addItem()}
        />
      </Stack>
      <View style={styles.besideInput}>
        <IconButton
          icon={Plus}
          variant="secondary"
          label={t('garage.checklist.add')}
          onPress={addItem}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ besideInput: { paddingTop: 27 } });
