import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useAccount} from '@/features/account/useAccount';
import {useActionOutcome} from '@/features/account/useActionQueue';
import {useErrorMessage} from '@/features/account/useErrorMessage';

import {useActionRecords} from './list/useActionRecords';

/** Reports and undoes a refused pray or report, whose result can arrive on any screen. */
export function PostActionSync() {
  const member = useAccount();
  return member && <MemberPostActions userId={member.userId} />;
}

function MemberPostActions({userId}: {userId: string}) {
  const {t} = useTranslation('feed');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {deleteRecord} = useActionRecords(userId);
  const {mutate: undoAction} = useMutation({mutationFn: deleteRecord});

  useActionOutcome(['pray', 'report'], ({action, result}) => {
    if (result.status === 'refused') {
      const cause = getErrorMessage(result.reason);
      showToast({message: t(`refused.${action.type}`, {cause}), isError: true});
      undoAction({type: action.type, postId: action.request.postId});
    }
  });

  return null;
}
