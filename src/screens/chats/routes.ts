import { ChatsScreen } from './list/ChatsScreen';
import { ChatScreen } from './thread/ChatScreen';

export const chatsScreens = {
  Chats: { screen: ChatsScreen, linking: 'chats' },
  Chat: { screen: ChatScreen, linking: 'chats/:chatId' },
};
