import {
  DOMParser,
  type Element,
  MIME_TYPE,
  type Node,
  onErrorStopParsing,
  XMLSerializer,
} from '@xmldom/xmldom';
import { DeckConversionError } from '../DeckConversionError';

const UTF16_BYTE_ORDER_MARK = Buffer.from([0xff, 0xfe]);

/** Returns the root element. xmldom resolves no entity that a document declares. */
export function parseXml(content: Buffer): Element {
  const encoding = content.indexOf(UTF16_BYTE_ORDER_MARK) === 0 ? 'utf-16le' : 'utf-8';
  const root = new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
    new TextDecoder(encoding).decode(content),
    MIME_TYPE.XML_APPLICATION,
  ).documentElement;
  if (!root) {
    throw new DeckConversionError('corrupt', 'an XML part has no root element');
  }
  return root;
}

export function serializeXml(root: Element): Buffer {
  const body = new XMLSerializer().serializeToString(root);
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${body}`);
}

/** Ignores namespaces, which differ between the transitional and strict variants of PPTX. */
export function findElements(parent: Element, localName: string): Element[] {
  return [...parent.getElementsByTagNameNS('*', localName)];
}

export function removeNode(node: Node): void {
  node.parentNode?.removeChild(node);
}

function getInlineText(node: Node): string {
  if (node.nodeType === node.TEXT_NODE) {
    // Indentation between elements is not part of the text.
    return /^\s*\n\s*$/.test(node.nodeValue ?? '') ? '' : (node.nodeValue ?? '');
  }
  const isLineBreak = node.localName === 'br' || node.localName === 'lnbr';
  return isLineBreak ? '\n' : [...node.childNodes].map(getInlineText).join('');
}

/** The text of all `p` elements, one a line. PPTX and Keynote '09 share that element name. */
export function getParagraphText(parent: Element): string {
  return findElements(parent, 'p')
    .map((paragraph) => getInlineText(paragraph).trimEnd())
    .join('\n');
}
