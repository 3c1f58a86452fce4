import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ClubSummary, useJoinClubMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { RequestForm } from './RequestForm';

interface JoinClubButtonProps {
  club: ClubSummary;
  isInRow?: boolean;
}

/** Joins an open club at once, and asks for a note before a request to a closed one. */
export function JoinClubButton({ club, isInRow }: JoinClubButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [joinClub, { isLoading }] = useJoinClubMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit } = useForm<RequestForm>({
    resolver: classValidatorResolver(RequestForm),
    defaultValues: { note: '' },
  });
  const action = club.isClosed ? 'request' : 'join';

  async function submitMembership({ note }: RequestForm): Promise<void> {
    const { data, error } = await joinClub({ id: club.id, body: { note } });
    if (error) {
      toast.showError(error);
      return;
    }
    setIsSheetOpen(false);
    toast.showMessage(data?.role ? t('clubs.join.done') : t('clubs.request.done'));
  }

  return (
    <>
      <Button
        label={t(`clubs.${action}.${isInRow ? 'shortAction' : 'action'}`)}
        accessibleLabel={
          isInRow ? t(`clubs.${action}.namedAction`, { name: club.name }) : undefined
        }
        variant={isInRow ? 'secondary' : 'primary'}
        isSmall={isInRow}
        isLoading={isLoading && !isSheetOpen}
        onPress={club.isClosed ? () => setIsSheetOpen(true) : handleSubmit(submitMembership)}
      />
      {club.isClosed && (
        <Sheet title={club.name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">{t('clubs.request.explanation')}</Text>
          <FormTextField
            control={control}
            name="note"
            label={t('clubs.request.note')}
            placeholder={t('clubs.request.notePlaceholder')}
            hint={t('clubs.request.noteHint')}
            multiline
          />
          <Button
            label={t('clubs.request.send')}
            isLoading={isLoading}
            onPress={handleSubmit(submitMembership)}
          />
        </Sheet>
      )}
    </>
  );
}
