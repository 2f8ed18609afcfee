import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {arrangeBacking, arrangeHymn} from './arrange';
import {TARGET_LOUDNESS_LUFS} from './limits';
import {encodeMidi, type Score} from './midi';
import {renderSpeech} from './speech';
import {
  measureLoudness,
  probeDurationSec,
  runCommand,
  runFfmpeg,
  SOUNDFONT_PATH,
  type PackageName,
} from './tools';
import {
  isRecording,
  type Backing,
  type PrayerParagraph,
  type Recording,
  type TrackSource,
} from './trackSource';

const RECORDINGS_DIRECTORY = path.join(__dirname, 'sources/recordings');
const SAMPLE_RATE = '32000';
const ENCODINGS = {
  music: {bitRate: '64k', channelLayout: 'stereo'},
  prayer: {bitRate: '56k', channelLayout: 'mono'},
};
/** Linear amplitude (-4 dBFS) that leaves headroom for AAC overshoot. */
const LIMITER_CEILING = 0.63;
const BACKING_ATTENUATION_LU = 15;
const SPEECH_DELAY_SEC = 5;
const FADE_OUT_SEC = 6;

export function getRequiredPackages(source: TrackSource): PackageName[] {
  if (isRecording(source.audio)) return ['ffmpeg'];
  const music: PackageName[] = ['ffmpeg', 'fluidsynth', 'fluid-soundfont-gm'];
  return source.kind === 'music'
    ? music
    : [...music, 'festival', 'festvox-us-slt-hts'];
}

function renderScore(score: Score, workDirectory: string): string {
  const midiPath = path.join(workDirectory, 'score.mid');
  const wavPath = path.join(workDirectory, 'score.wav');
  writeFileSync(midiPath, encodeMidi(score));
  runCommand('fluidsynth', [
    ...['-n', '-i', '-q', '--chorus=0', '--gain=1', '-r', SAMPLE_RATE],
    ...['-o', 'synth.dynamic-sample-loading=1'],
    ...['-o', 'synth.reverb.room-size=0.75', '-o', 'synth.reverb.damp=0.4'],
    ...['-o', 'synth.reverb.level=0.6', '-o', 'synth.reverb.width=0.9'],
    ...['-O', 'float', '-F', wavPath, SOUNDFONT_PATH, midiPath],
  ]);
  return wavPath;
}

function renderPrayer(
  paragraphs: PrayerParagraph[],
  backing: Backing,
  workDirectory: string,
): string {
  const speechPath = renderSpeech(paragraphs, workDirectory);
  const fadeStartSec = SPEECH_DELAY_SEC + probeDurationSec(speechPath);
  const durationSec = fadeStartSec + FADE_OUT_SEC;
  const backingPath = renderScore(
    arrangeBacking(backing, durationSec),
    workDirectory,
  );
  const backingGainDb =
    measureLoudness(speechPath).loudnessLufs -
    measureLoudness(backingPath).loudnessLufs -
    BACKING_ATTENUATION_LU;

  const mixPath = path.join(workDirectory, 'mix.wav');
  const filters = [
    `[0]highpass=f=80,lowpass=f=9000,adelay=${SPEECH_DELAY_SEC * 1000}[speech]`,
    `[1]pan=mono|c0=0.707*c0+0.707*c1,volume=${backingGainDb}dB[backing]`,
    `[speech][backing]amix=normalize=0,afade=t=out:st=${fadeStartSec}:d=${FADE_OUT_SEC}`,
  ];
  runFfmpeg([
    ...['-i', speechPath, '-i', backingPath],
    ...['-filter_complex', filters.join(';'), '-t', String(durationSec)],
    ...['-c:a', 'pcm_f32le', mixPath],
  ]);
  return mixPath;
}

/** Applies the output channel layout before measurement, since loudness depends on it. */
function decodeRecording(
  recording: Recording,
  kind: TrackSource['kind'],
  workDirectory: string,
): string {
  const wavPath = path.join(workDirectory, 'recording.wav');
  runFfmpeg([
    ...['-i', path.join(RECORDINGS_DIRECTORY, recording.fileName)],
    ...['-af', `aformat=channel_layouts=${ENCODINGS[kind].channelLayout}`],
    ...['-c:a', 'pcm_f32le', wavPath],
  ]);
  return wavPath;
}

/** Returns the path of the track's audio before normalization and encoding. */
function renderMix(source: TrackSource, workDirectory: string): string {
  if (source.kind === 'music') {
    return isRecording(source.audio)
      ? decodeRecording(source.audio, source.kind, workDirectory)
      : renderScore(arrangeHymn(source.audio), workDirectory);
  }
  return isRecording(source.audio)
    ? decodeRecording(source.audio, source.kind, workDirectory)
    : renderPrayer(source.paragraphs, source.audio, workDirectory);
}

/** Renders `source` as loudness-normalized AAC and returns the path of the .m4a file. */
export function renderTrack(
  source: TrackSource,
  workDirectory: string,
): string {
  const mixPath = renderMix(source, workDirectory);
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(mixPath).loudnessLufs;
  const trackPath = path.join(workDirectory, 'track.m4a');
  runFfmpeg([
    ...['-i', mixPath, '-ar', SAMPLE_RATE, '-af'],
    `volume=${gainDb}dB,alimiter=limit=${LIMITER_CEILING}:level=false`,
    ...['-c:a', 'aac', '-b:a', ENCODINGS[source.kind].bitRate],
    // At these bit rates the default coder overshoots piano attacks by up to 2.6 dB.
    ...['-aac_coder', 'fast', '-aac_pns', '0', '-aac_tns', '0'],
    ...['-map_metadata', '-1', '-metadata', `title=${source.title}`],
    ...['-movflags', '+faststart', trackPath],
  ]);
  return trackPath;
}
