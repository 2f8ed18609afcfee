import type {
  BlockCode,
  HeadingKind,
  LayoutMark,
} from '@/lib/scripture/fileFormat';

import {PLAIN_STYLE, type OsisToken, type TextStyle} from './osisTokens';

export interface VerseContent {
  text: string;
  layout: LayoutMark[];
}

type HeadingToken = Extract<OsisToken, {type: 'heading'}>;

const CLOSING_PUNCTUATION = /^[,.;:?!)\]”’]/;
const ENDS_WITHOUT_SPACE = /[(—“‘]$/;
/** Psalm 119's acrostic headings, which the WEB module marks as Psalm titles. */
const ACROSTIC_HEADING = /^[A-Z ]+$/;

/**
 * Converts the entries of one chapter, in order, into plain text and layout marks.
 * Structure stays pending until the next text, because the modules often open
 * a verse's paragraph, line or heading in the preceding entry.
 */
export class ChapterBuilder {
  private text = '';
  private layout: LayoutMark[] = [];
  private style = PLAIN_STYLE;
  private pendingBlock: BlockCode | null = 'p';
  private pendingHeadings: HeadingToken[] = [];
  private hasPendingBreak = false;
  private hasPendingSpace = false;
  private isChapterEnded = false;

  buildVerse(tokens: OsisToken[]): VerseContent {
    this.text = '';
    this.layout = [];
    this.style = PLAIN_STYLE;
    for (const token of tokens) {
      // The WEB module appends its glossary to the last verse of Revelation.
      if (token.type === 'bookEnd') break;
      this.addToken(token);
    }
    return {text: this.text, layout: this.layout};
  }

  private addToken(token: Exclude<OsisToken, {type: 'bookEnd'}>): void {
    switch (token.type) {
      case 'text':
        this.addText(token.text, token.style);
        break;
      case 'note':
        if (this.text === '') this.flushStructure();
        this.layout.push([this.text.length, 'note', token.text]);
        // The WEB module drops the space that follows a note.
        this.hasPendingSpace = true;
        break;
      case 'heading':
        if (this.isChapterEnded) this.addHeading(token, 'colophon');
        else this.pendingHeadings.push(token);
        break;
      case 'blockStart':
        this.pendingBlock = token.code;
        break;
      case 'blockEnd':
        this.pendingBlock = 'p';
        break;
      case 'stanzaBreak':
        this.hasPendingBreak = true;
        break;
      case 'chapterEnd':
        this.isChapterEnded = true;
        break;
    }
  }

  private addText(rawText: string, style: TextStyle): void {
    const words = rawText.replace(/\s+/g, ' ').trim();
    this.hasPendingSpace ||= /^\s/.test(rawText);
    if (words === '') return;

    if (this.needsSpaceBefore(words, style)) this.text += ' ';
    this.flushStructure();
    this.setStyle(style);
    this.text += words;
    this.hasPendingSpace = /\s$/.test(rawText);
  }

  private needsSpaceBefore(words: string, style: TextStyle): boolean {
    if (this.text === '') return false;
    if (this.pendingBlock) return true;
    if (CLOSING_PUNCTUATION.test(words) || ENDS_WITHOUT_SPACE.test(this.text))
      return false;
    // The WEB module also drops the space that follows words of Jesus.
    const isAfterQuotation = this.style.isWordsOfJesus && !style.isWordsOfJesus;
    return !words.startsWith('—') && (this.hasPendingSpace || isAfterQuotation);
  }

  private setStyle(style: TextStyle): void {
    const offset = this.text.length;
    if (style.isWordsOfJesus !== this.style.isWordsOfJesus) {
      this.layout.push([offset, style.isWordsOfJesus ? 'j' : '/j']);
    }
    if (style.isSupplied !== this.style.isSupplied) {
      this.layout.push([offset, style.isSupplied ? 'i' : '/i']);
    }
    this.style = style;
  }

  private addHeading({text, notes}: HeadingToken, kind: HeadingKind): void {
    this.layout.push([this.text.length, kind, text]);
    for (const note of notes)
      this.layout.push([this.text.length, 'note', note]);
  }

  private flushStructure(): void {
    if (this.hasPendingBreak) this.layout.push([this.text.length, 'break']);
    for (const heading of this.pendingHeadings) {
      this.addHeading(
        heading,
        ACROSTIC_HEADING.test(heading.text) ? 'section' : heading.kind,
      );
    }
    if (this.hasPendingBreak || this.pendingHeadings.length > 0)
      this.pendingBlock ??= 'p';
    if (this.pendingBlock)
      this.layout.push([this.text.length, this.pendingBlock]);

    this.hasPendingBreak = false;
    this.pendingHeadings = [];
    this.pendingBlock = null;
  }
}
