import {useNavigation} from '@react-navigation/native';
import {useOpenConversation} from '../api/chats';

/** Opens the thread with a member, creating the conversation if needed. */
export const useOpenChat = () => {
  const navigation = useNavigation();
  const {mutate, isPending} = useOpenConversation();
  const openChat = (userId: string) =>
    mutate(userId, {
      onSuccess: ({id}) => navigation.navigate('Thread', {conversationId: id}),
    });
  return {openChat, isPending};
};
