import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getContactLinks } from './contact-links';

describe('getContactLinks', () => {
  it.each([
    [{ phone: '+36 1 234-5678' }, 'tel:+3612345678'],
    [{ phone: '(+36) 30/123 4567' }, 'tel:+36301234567'],
    [{ phone: '+36 (0)1 234 5678' }, 'tel:+3612345678'],
    [{ phone: '107' }, 'tel:107'],
    [{ website: 'www.example.com/patika' }, 'https://www.example.com/patika'],
    [{ website: 'HTTP://example.com' }, 'http://example.com'],
    [{ email: 'info@example.com' }, 'mailto:info@example.com'],
  ])('opens %j as %s', (place, expectedUrl) => {
    expect(getContactLinks(place)).toMatchObject([{ url: expectedUrl }]);
  });

  it.each([
    ['+36 1 234 5678; +36 1 876 5432', ['tel:+3612345678', 'tel:+3618765432']],
    ['06 1 234 5678, 06 1 876 5432', ['tel:0612345678', 'tel:0618765432']],
    ['06 1 234 5678 / 06 30 123 4567', ['tel:0612345678', 'tel:06301234567']],
  ])('offers each number of %j', (phone, expectedUrls) => {
    expect(getContactLinks({ phone }).map(({ url }) => url)).toEqual(expectedUrls);
  });

  it.each([
    { phone: 'nincs' },
    { phone: '*#06#' },
    { website: 'javascript:alert(1)' },
    { website: 'file:///data' },
    { website: 'sms:+12025550101' },
    { website: 'ask at the counter' },
    { email: 'info@example.com?bcc=other@example.com' },
  ])('offers no link for %j', (place) => {
    expect(getContactLinks(place)).toEqual([]);
  });

  it('returns only http, https, tel and mailto links', () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.webUrl(),
      fc.stringMatching(/^[a-z]{1,8}:\/{0,2}[a-z]+\.[a-z]{2}$/),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const { url } of getContactLinks({ phone: text, website: text, email: text })) {
          expect(url).toMatch(/^(https?|tel|mailto):/);
        }
      }),
    );
  });
});
