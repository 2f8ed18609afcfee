import {useFastStage, useOpenFast} from '../data/useFasts';
import {NotificationBanner} from '../notifications/NotificationBanner';
import {ReadingRow} from '../ReadingRow';
import type {Fast} from '../types';
import {LentOffer} from './LentOffer';

export function FastHomeCards() {
  const {data: fast} = useOpenFast();
  return (
    <>
      {fast && <OpenFastCards fast={fast} />}
      <LentOffer />
    </>
  );
}

function OpenFastCards({fast}: {fast: Fast}) {
  const {isOpen} = useFastStage(fast);
  if (!isOpen) return null;
  return (
    <>
      <NotificationBanner />
      <ReadingRow fast={fast} />
    </>
  );
}
