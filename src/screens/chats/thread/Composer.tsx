import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ComposerInput } from '../../../components/forms/ComposerInput';
import { IconButton } from '../../../components/IconButton';
import { usePhotoPicker } from '../../../components/photos/usePhotoPicker';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { textLimits } from '../../../lib/validation';
import { draftChanged } from '../../../store/chats/composer';
import { queueMessage } from '../../../store/chats/sending';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../../store/hooks';
import { useColors } from '../../../theme/theme';
import { sizes } from '../../../theme/tokens';

const MAXIMUM_PHOTO_COUNT = 10;

export function Composer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const draft = useAppSelector(state => state.chatComposer.drafts[chatId] ?? '');
  const text = draft.trim();
  const isTooLong = [...text].length > textLimits.message;

  function sendText(): void {
    dispatch(queueMessage({ userId, chatId, text }));
    dispatch(draftChanged({ chatId, text: '' }));
  }

  function sendPhotos(): void {
    void pickPhotos(photo => dispatch(queueMessage({ userId, chatId, photo })), {
      maximumCount: MAXIMUM_PHOTO_COUNT,
    });
  }

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="caption" color="dangerText">
          {t('common.validation.tooLong.message')}
        </Text>
      )}
      <Row style={styles.row}>
        {isPreparing ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="secondary"
            icon={ImageIcon}
            label={t('photos.add')}
            onPress={sendPhotos}
          />
        )}
        <ComposerInput
          aria-label={t('chats.message')}
          placeholder={t('chats.message')}
          value={draft}
          onChangeText={nextText => dispatch(draftChanged({ chatId, text: nextText }))}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('chats.send')}
          isDisabled={!text || isTooLong}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  spinner: { width: sizes.hitArea, height: sizes.hitArea },
});
