import { useNavigation } from '@react-navigation/native';

import { useOpenDirectChatMutation } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { draftSuggested } from '../../store/chats/composer';
import { useAppDispatch } from '../../store/hooks';

type OpenDirectChat = (userId: string, options?: { draft?: string }) => Promise<void>;

/** Opens the direct chat with a user, with `draft` in the input. A failure is shown as a toast. */
export function useOpenDirectChat(): OpenDirectChat {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [openDirectChat, { isLoading }] = useOpenDirectChatMutation();

  return async (userId, { draft } = {}) => {
    if (isLoading) {
      return;
    }
    const { data: chat, error } = await openDirectChat({ directChatCreate: { userId } });
    if (!chat) {
      toast.showError(error);
      return;
    }
    if (draft) {
      dispatch(draftSuggested({ chatId: chat.id, text: draft }));
    }
    navigation.navigate('Chat', { chatId: chat.id });
  };
}
