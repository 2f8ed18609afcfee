import {useMutation} from '@tanstack/react-query';

import {playSuccessHaptic} from '@/components/haptics';
import {useDatabaseMutation} from '@/services/storage';

import {isFastRefusal} from '../data/FastRefusal';
import {startFast} from '../data/fastRepository';
import {useRequestPushPermission} from '../notifications/usePushPermission';
import type {Fast} from '../types';
import type {StartExtension} from './startExtension';

/** Runs the extension's `prepare`, stores the fast, then asks for notification permission if it can. */
export function useStartFast(
  extension: StartExtension | undefined,
  onStarted: (fast: Fast) => void,
) {
  const {mutate: requestPermission} = useRequestPushPermission();
  const storeMutation = useDatabaseMutation(startFast, {
    meta: {isErrorHandled: isFastRefusal},
    onSuccess: fast => {
      playSuccessHaptic();
      requestPermission();
      onStarted(fast);
    },
  });
  const prepareMutation = useMutation({
    mutationFn: async (input: Parameters<typeof startFast>[1]) => {
      const sharingFields = extension ? await extension.prepare() : {};
      if (sharingFields) storeMutation.mutate({...input, ...sharingFields});
    },
  });
  const {error, variables} = storeMutation;
  return {
    submitFast: prepareMutation.mutate,
    isBusy: prepareMutation.isPending || storeMutation.isPending,
    /** Returns the repository's refusal of the last attempt, if that attempt used `startAt`. */
    findRefusal: (startAt: number | undefined) =>
      isFastRefusal(error) && variables?.startAt === startAt ? error : null,
  };
}
