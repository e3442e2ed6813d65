import type { Block, Paragraph } from '../documents/documentBody';
import { paragraphsOf, paragraphText } from '../documents/plainText';
import { fold, tidyLine } from '../domain/turkishText';

const CONTINUED = 'Önceki sayfadaki imzaların devamıdır.';
const CAPTION_SIZE = 10;

/** A document's title and file numbers are among its first lines. */
const OPENING_BLOCKS = 10;

/** Ties a further page of signatures to its document, by the document's own title and file numbers. */
export function signaturePageCaption(blocks: readonly Block[]): Paragraph[] {
  const opening = paragraphsOf(blocks.slice(0, OPENING_BLOCKS));
  const title = opening.filter(({ align }) => align === 'center').map(paragraphText);
  const numbers = opening.map(paragraphText).filter((text) => fold(text).includes('dosya no'));

  const lines = [title.join(' '), numbers.join(', ').replaceAll('\t:', ':'), CONTINUED].map(tidyLine);
  return [...lines.filter(Boolean), ''].map((text) => ({
    type: 'paragraph',
    align: 'center',
    runs: text ? [{ text, italic: true, size: CAPTION_SIZE }] : [],
  }));
}
