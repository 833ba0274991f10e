import escapeHtml from 'escape-html';

/** What a messaging app shows for a link. Every value is plain text, and may come from a member. */
export interface LinkPreview {
  title: string;
  description: string;
  siteName: string;
  url: string;
  imageUrl: string;
}

/** A page of the website whose preview the server renders, since crawlers run no scripts. */
export interface LinkPreviewRoute {
  /** A Fastify route pattern. */
  path: string;
  /** Resolves to `undefined` unless `params` name a public record. */
  findPreview: (params: unknown) => Promise<LinkPreview | undefined>;
}

/** Adds the Open Graph tags of `preview` to the head of `html`. */
export function insertLinkPreview(html: string, preview: LinkPreview): string {
  const tags = Object.entries({
    'og:type': 'website',
    'og:site_name': preview.siteName,
    'og:title': preview.title,
    'og:description': preview.description,
    'og:url': preview.url,
    'og:image': preview.imageUrl,
    'twitter:card': 'summary',
  }).map(([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`);
  // A replacement string would expand `$&` and its like in the values.
  return html.replace('</head>', (endTag) => tags.join('') + endTag);
}
