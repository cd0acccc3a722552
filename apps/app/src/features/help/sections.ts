import type { MarkedToken, Token, Tokens } from 'marked';

const isHeading = (token: Token): token is Tokens.Heading => token.type === 'heading';

/** As GitHub makes it, so that one link serves both there and in the app. */
const anchorOf = ({ text }: Tokens.Heading): string =>
  text
    .toLowerCase()
    .replace(/[^\w -]/g, '')
    .replaceAll(' ', '-');

export const pageTitle = (page: readonly Token[]): string => page.find(isHeading)?.text ?? '';

/** The heading with that anchor, and all up to the next of its rank. Without an anchor, the whole page. */
export function sectionOf(page: readonly Token[], anchor?: string): MarkedToken[] | undefined {
  const start = page.findIndex((token) => isHeading(token) && (!anchor || anchorOf(token) === anchor));
  if (start < 0) return undefined;
  const { depth } = page[start] as Tokens.Heading;
  const end = page.findIndex((token, index) => index > start && isHeading(token) && token.depth <= depth);
  return page.slice(start, end < 0 ? undefined : end) as MarkedToken[];
}

/** Where a link on a page leads, as a path in `docs` without `.md`, and its anchor. */
export function linkTarget(page: string, href: string): string {
  const [file = '', anchor] = href.split('#');
  const folder = file.startsWith('../') ? '' : page.slice(0, page.lastIndexOf('/') + 1);
  const target = file ? folder + file.replace(/^\.\.\/|\.md$/g, '') : page;
  return anchor ? `${target}#${anchor}` : target;
}
