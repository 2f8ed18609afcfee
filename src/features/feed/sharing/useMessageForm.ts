import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';

import {postMessageSchema} from '@contracts/feed';

const messageFormSchema = z.object({message: postMessageSchema});
export type MessageValues = z.infer<typeof messageFormSchema>;

/** The form of a post's message, checked by the server's own limit and word filter. */
export function useMessageForm(initialMessage = '') {
  const {control, handleSubmit, reset} = useForm<MessageValues>({
    resolver: zodResolver(messageFormSchema),
    defaultValues: {message: initialMessage},
  });
  const hasUnsavedText = useWatch({
    control,
    name: 'message',
    compute: message => message.trim() !== initialMessage,
  });
  return {control, handleSubmit, reset, hasUnsavedText};
}
