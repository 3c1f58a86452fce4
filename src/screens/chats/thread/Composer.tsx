import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TextInput } from '../../../components/forms/TextInput';
import { IconButton } from '../../../components/IconButton';
import { usePhotoPicker } from '../../../components/photos/usePhotoPicker';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { draftChanged } from '../../../store/chats/composer';
import { queueMessage } from '../../../store/chats/sending';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../../store/hooks';
import { createStyles, useColors } from '../../../theme/theme';
import { radius, sizes, spacing } from '../../../theme/tokens';

const MAXIMUM_MESSAGE_LENGTH = 4_000;
const MAXIMUM_PHOTO_COUNT = 10;

export function Composer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const draft = useAppSelector(state => state.chatComposer.drafts[chatId] ?? '');
  const text = draft.trim();
  const isTooLong = [...text].length > MAXIMUM_MESSAGE_LENGTH;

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
        <View style={styles.field}>
          {/* A multiline input does not grow in a browser, so a hidden copy sets the height. */}
          <Text aria-hidden numberOfLines={5} style={[styles.text, styles.sizer]}>
            {`${draft}\u200b`}
          </Text>
          <TextInput
            multiline
            aria-label={t('chats.message')}
            placeholder={t('chats.message')}
            value={draft}
            onChangeText={nextText => dispatch(draftChanged({ chatId, text: nextText }))}
            style={[styles.text, styles.input]}
          />
        </View>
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

const useStyles = createStyles(colors => ({
  row: { alignItems: 'flex-end' },
  spinner: { width: sizes.hitArea, height: sizes.hitArea },
  field: { flex: 1, borderRadius: radius.card, backgroundColor: colors.background },
  text: { fontSize: 16, lineHeight: 22, paddingVertical: 11, paddingHorizontal: spacing.lg },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: sizes.hitArea,
    borderRadius: radius.card,
  },
}));
