import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {runCommand, runFfmpeg} from './tools';
import type {PrayerParagraph} from './trackSource';

const SPEECH_RATE = 0.85;
const SENTENCE_PAUSE_SEC = 1;
const PARAGRAPH_PAUSE_SEC = 3;

/** Splits `paragraphs` into ASCII-punctuated sentences, each with the silence that follows it. */
export function splitSentences(paragraphs: PrayerParagraph[]) {
  return paragraphs.flatMap(({text, pauseSec = PARAGRAPH_PAUSE_SEC}) =>
    text
      // Festival reads bytes, not UTF-8, and mispronounces words with typographic quotes.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '')
      .split(/(?<=[.?!])\s+/)
      .map((sentence, index, sentences) => ({
        text: sentence,
        pauseSec: index < sentences.length - 1 ? SENTENCE_PAUSE_SEC : pauseSec,
      })),
  );
}

/** Synthesizes `paragraphs` with their pauses and returns the path of the WAV file. */
export function renderSpeech(
  paragraphs: PrayerParagraph[],
  workDirectory: string,
): string {
  const sentences = splitSentences(paragraphs).map((sentence, index) => ({
    ...sentence,
    wavPath: path.join(workDirectory, `sentence-${index}.wav`),
  }));

  const scriptPath = path.join(workDirectory, 'speech.scm');
  const scriptLines = [
    '(voice_cmu_us_slt_arctic_hts)',
    `(set! hts_engine_params (cons '("-r" ${SPEECH_RATE}) hts_engine_params))`,
    ...sentences.map(
      ({text, wavPath}) =>
        `(utt.save.wave (SynthText ${JSON.stringify(text)}) ${JSON.stringify(wavPath)} 'riff)`,
    ),
  ];
  writeFileSync(scriptPath, scriptLines.join('\n'));
  runCommand('festival', ['--batch', scriptPath]);

  const speechPath = path.join(workDirectory, 'speech.wav');
  const padFilters = sentences.map(
    ({pauseSec}, index) => `[${index}]apad=pad_dur=${pauseSec}[s${index}];`,
  );
  const labels = sentences.map((_, index) => `[s${index}]`);
  runFfmpeg([
    ...sentences.flatMap(({wavPath}) => ['-i', wavPath]),
    '-filter_complex',
    `${padFilters.join('')}${labels.join('')}concat=n=${sentences.length}:v=0:a=1`,
    speechPath,
  ]);
  return speechPath;
}
