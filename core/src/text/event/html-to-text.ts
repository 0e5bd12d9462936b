import { decodeEntities } from './html-entities';

const BLOCKS = 'br|hr|p|div|li|ul|ol|tr|table|h[1-6]|pre|blockquote|html|body';

/** The source of a pattern for a tag that starts or ends a line. */
export const LINE_TAG = `</?(?:${BLOCKS})(?:\\s[^<>]*|/)?>`;

const ENDS_LINE = new RegExp(`^(?:${BLOCKS})$`);
const NEVER_CLOSED = /^(?:img|meta|link|wbr)$/;
const UNSEEN = /<!--[^]*?-->|<!doctype[^<>]*>|<(head|style)(?:\s[^<>]*)?>[^]*?<\/\1>/gi;
const TAG = /(<\/?[a-z][\w:-]*(?:\s[^<>]*|\/)?>)/i;

function nameOf(tag: string): string {
  return /[\w:-]+/.exec(tag)?.[0].toLowerCase() ?? '';
}

function addressIn(tag: string): string {
  const value = /\s(?:href|src)\s*=\s*("[^"]*"|'[^']*'|[^\s>]+)/i.exec(tag)?.[1] ?? '';
  return decodeEntities(value.replace(/^["']|["']$/g, ''));
}

function bareAddress(address: string): string {
  return address.toLowerCase().replace(/^(?:https?:\/\/|mailto:|tel:)|\/$|[\s()-]/g, '');
}

/** Calendars turn a typed address into a link, some of them through a redirect of their own. */
function showsAddress(label: string, address: string): boolean {
  const redirected = address.replace(/%([0-7][\da-f])/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return (
    bareAddress(label) === bareAddress(address) ||
    (/^https?:\/\//.test(label) && `${redirected}&`.includes(`=${label}&`))
  );
}

/** What a reader sees of the HTML that calendars make, with each link's address in brackets. */
export function htmlToText(source: string): string {
  // An app that knows no HTML adds its plain text after the document.
  const [html = '', ...appended] = source.split(/<\/html>/i);
  // Text and tags alternate.
  const pieces = html.replace(UNSEEN, '').split(TAG);
  const closed = new Set(pieces.filter((piece) => piece.startsWith('</')).map(nameOf));
  // A whole document wraps its source anywhere. In a fragment, a new line is shown as one.
  const wrapped = closed.has('body') && !closed.has('pre') && /<(?:br|p|div)\b/i.test(html);
  let text = '';
  let atLineStart = true;
  let link = { address: '', from: 0 };

  const write = (more: string): void => {
    text += more;
    if (more) atLineStart = more.endsWith('\n');
  };

  const writeText = (piece: string, nextTag: string): void => {
    const lines = piece.split(/\r?\n/);
    while (lines.length > 1 && atLineStart && !lines[0]?.trim()) lines.shift();
    while (ENDS_LINE.test(nameOf(nextTag)) && lines.at(-1)?.trim() === '') lines.pop();
    write(decodeEntities(wrapped ? lines.join(' ').replace(/ +/g, ' ') : lines.join('\n')));
  };

  const writeTag = (tag: string, previousTag: string, between: string): void => {
    const name = nameOf(tag);
    const closing = tag.startsWith('</');
    if (ENDS_LINE.test(name)) {
      const emptyParagraph = closing && !between && /^<p[\s>]/i.test(previousTag);
      if (name === 'br' || emptyParagraph || !atLineStart) write('\n');
    } else if (name === 'img') {
      write(addressIn(tag));
    } else if (!closed.has(name)) {
      // Nothing closes it, so someone typed it.
      if (!NEVER_CLOSED.test(name)) write(tag);
    } else if (name === 'a') {
      const { address, from } = link;
      if (address && !showsAddress(text.slice(from).trim(), address)) write(` (${address})`);
      link = { address: addressIn(tag), from: text.length };
    } else if (closing && /^t[dh]$/.test(name)) {
      write(' ');
    }
  };

  pieces.forEach((piece, index) => {
    if (index % 2 === 0) writeText(piece, pieces[index + 1] ?? '');
    else writeTag(piece, pieces[index - 2] ?? '', pieces[index - 1] ?? '');
  });
  return text + appended.join('</html>').trim();
}
