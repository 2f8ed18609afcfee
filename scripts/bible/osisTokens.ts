import {DomUtils, ElementType, parseDocument} from 'htmlparser2';

import type {BlockCode, HeadingKind} from '@/lib/scripture/fileFormat';

type MarkupNode = ReturnType<typeof parseDocument>['children'][number];
type MarkupElement = Extract<MarkupNode, {attribs: unknown}>;

export interface TextStyle {
  isWordsOfJesus: boolean;
  isSupplied: boolean;
}

export type OsisToken =
  | {type: 'text'; text: string; style: TextStyle}
  | {type: 'note'; text: string}
  | {type: 'heading'; kind: HeadingKind; text: string; notes: string[]}
  | {type: 'blockStart'; code: BlockCode}
  | {type: 'blockEnd' | 'stanzaBreak' | 'chapterEnd'}
  | {type: 'bookEnd'};

export const PLAIN_STYLE: TextStyle = {
  isWordsOfJesus: false,
  isSupplied: false,
};
const LINE_CODES: Record<string, BlockCode> = {
  1: 'l1',
  2: 'l2',
  3: 'l3',
  selah: 'selah',
};

function isElement(node: MarkupNode): node is MarkupElement {
  return node.type === ElementType.Tag;
}

/** Returns the text of `element` without its nested notes and without a note's own verse number. */
function getPlainText(element: MarkupElement): string {
  return element.children
    .map(node =>
      isElement(node) &&
      (node.name === 'note' || node.attribs.type === 'annotateRef')
        ? ' '
        : DomUtils.textContent(node),
    )
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

function createHeadingToken(
  element: MarkupElement,
  kind: HeadingKind,
): OsisToken {
  const notes = DomUtils.getElementsByTagName('note', element).map(
    getPlainText,
  );
  return {type: 'heading', kind, text: getPlainText(element), notes};
}

function tokenizeNode(node: MarkupNode, style: TextStyle): OsisToken[] {
  if (!isElement(node))
    return [{type: 'text', text: DomUtils.textContent(node), style}];

  const {type, level, who, eID} = node.attribs;
  const tokenizeChildren = (styleChange?: Partial<TextStyle>) =>
    node.children.flatMap(child =>
      tokenizeNode(child, {...style, ...styleChange}),
    );

  switch (node.name) {
    case 'note':
      return [{type: 'note', text: getPlainText(node)}];
    case 'title':
      return [createHeadingToken(node, type === 'psalm' ? 'title' : 'section')];
    case 'speaker':
      return [createHeadingToken(node, 'speaker')];
    case 'q':
      return tokenizeChildren({isWordsOfJesus: who === 'Jesus'});
    case 'transChange':
      return tokenizeChildren({isSupplied: true});
    case 'lb':
      return [{type: 'stanzaBreak'}];
    case 'l':
      if (eID) return [{type: 'blockEnd'}];
      return [
        {type: 'blockStart', code: LINE_CODES[type ?? level ?? ''] ?? 'l1'},
      ];
    case 'item':
      return [{type: 'blockStart', code: 'l1'}, ...tokenizeChildren()];
    case 'chapter':
      return eID ? [{type: 'chapterEnd'}] : [];
    case 'div':
      if (type === 'book' && eID) return [{type: 'bookEnd'}];
      if (type !== 'x-p') return [];
      return [eID ? {type: 'blockEnd'} : {type: 'blockStart', code: 'p'}];
    default:
      return tokenizeChildren();
  }
}

/** Flattens the OSIS markup of one entry into tokens in reading order. */
export function tokenizeOsis(markup: string): OsisToken[] {
  return parseDocument(markup, {xmlMode: true}).children.flatMap(node =>
    tokenizeNode(node, PLAIN_STYLE),
  );
}
