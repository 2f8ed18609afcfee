import type {MediaItem} from '@contracts/mediaCatalog';

import {describeMediaFile} from '../media/catalog';
import {isRecording, type TrackSource} from './trackSource';

const INSTRUMENT_CREDIT = 'Instrument sounds: FluidR3 by Frank Wen (MIT).';
const VOICE_CREDIT =
  'Synthesized voice: CMU ARCTIC SLT, with Festival and HTS.';

export function getRemotePath(source: TrackSource): string {
  return `audio/${source.id}.m4a`;
}

function getCredit({audio}: TrackSource): string {
  if (isRecording(audio)) return audio.credit;
  return 'tuneCredit' in audio
    ? `Tune: ${audio.tuneCredit} (public domain). Arranged for Horeb. ${INSTRUMENT_CREDIT}`
    : `Written for Horeb. ${VOICE_CREDIT} ${INSTRUMENT_CREDIT}`;
}

/** Describes `source`, whose encoded file must already be in media/. */
export function createCatalogItem(
  source: TrackSource,
  durationSec: number,
): MediaItem {
  const track = {
    id: source.id,
    title: source.title,
    ...describeMediaFile(getRemotePath(source)),
    credit: getCredit(source),
    durationSec: Math.round(durationSec),
    reference: source.reference,
  };
  if (source.kind === 'music') {
    const {kind, author, year, meditation} = source;
    return {...track, kind, author, year, meditation};
  }
  return {
    ...track,
    kind: source.kind,
    paragraphs: source.paragraphs.map(paragraph => paragraph.text),
    isVoiceSynthesized: !isRecording(source.audio),
  };
}
