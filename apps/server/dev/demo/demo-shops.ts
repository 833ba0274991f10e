import { DAY_MS, formatLocalDate } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { saveCardProgram } from '../../src/modules/club/card-programs';
import { cardPrograms } from '../../src/modules/club/tables';
import { createPlace } from '../../src/modules/places';
import { places } from '../../src/modules/places/tables';
import { republishPromotions } from '../../src/modules/promotions';
import { promotions } from '../../src/modules/promotions/tables';
import type { ServerContext } from '../../src/server-module';
import { createDemoId } from './demo-id';
import { insertDemoPhoto } from './demo-photo';
import { drawLogo, drawShelves, drawStorefront } from './demo-pictures';
import type { DemoUsers } from './demo-users';

const CLUB_ID = createDemoId('club');
const PASS_ID = createDemoId('pass');

const DEMO_PROGRAMS = [
  {
    id: CLUB_ID,
    name: 'Útitárs Klub',
    description: 'Minta: állandó kedvezmény a partnerüzletekben, minden vásárlásnál.',
    color: '#14603C',
    symbol: 'star',
  },
  {
    id: PASS_ID,
    name: 'Hegymenet Kártya',
    description: 'Minta: túrázók és kerékpárosok partnerkártyája.',
    isExternal: true,
    color: '#1A56A8',
    symbol: 'mountain',
  },
] as const;

export const DEMO_SHOP_IDS = {
  fashion: createDemoId('fashion-shop'),
  cafe: createDemoId('cafe'),
  sport: createDemoId('sport-shop'),
  florist: createDemoId('florist'),
};

const DEMO_SHOPS = [
  {
    style: { color: '#B0306F', symbol: 'shirt' },
    programIds: [CLUB_ID],
    place: {
      id: DEMO_SHOP_IDS.fashion,
      name: 'Pipacs Butik',
      lat: 47.5033,
      lon: 19.0604,
      address: 'Budapest, Andrássy út 28.',
      description: 'Hazai tervezők ruhái és kiegészítői, igazítás a helyszínen.',
      hours: 'Mo-Fr 10:00-19:00; Sa 10:00-14:00; PH off',
      discountText: 'Útitárs Klub kártyával minden nem akciós termékre.',
      discountPercent: 10,
    },
    offers: [
      {
        title: 'Szezonvégi kabátvásár',
        description: 'Minden kabátra, a készlet erejéig.',
        category: 'fashion',
        discountPercent: 30,
      },
      {
        title: 'Második ing féláron',
        description: 'A kedvezmény az olcsóbb darabra jár.',
        category: 'fashion',
      },
    ],
  },
  {
    style: { color: '#7A5230', symbol: 'cup' },
    programIds: [CLUB_ID, PASS_ID],
    place: {
      id: DEMO_SHOP_IDS.cafe,
      name: 'Zacc Kávézó',
      lat: 47.5046,
      lon: 19.0566,
      address: 'Budapest, Hajós utca 21.',
      description: 'Saját pörkölésű kávé és reggeli egész nap.',
      hours: 'Mo-Su 07:30-20:00',
      discountText: 'Klubkártyával minden kávéra.',
      discountPercent: 15,
    },
    offers: [
      {
        title: 'Kávé és kifli 990 forintért',
        description: 'Hétköznap 10 óráig.',
        category: 'dining',
      },
    ],
  },
  {
    style: { color: '#1A56A8', symbol: 'mountain' },
    programIds: [PASS_ID],
    place: {
      id: DEMO_SHOP_IDS.sport,
      name: 'Kaptató Túrabolt',
      lat: 47.5074,
      lon: 19.0609,
      address: 'Budapest, Teréz körút 34.',
      description: 'Túra- és kerékpáros felszerelés, kölcsönzés hétvégére.',
      hours: 'Mo-Sa 09:00-18:00; PH off',
      discountText: 'Hegymenet Kártyával a kölcsönzésre is.',
      discountPercent: 5,
    },
    offers: [
      {
        title: 'Bakancscsere',
        description: 'Hozd be a régit, és olcsóbban adjuk az újat.',
        category: 'sport',
        discountPercent: 20,
      },
    ],
  },
  {
    style: { color: '#0B7285', symbol: 'flower' },
    programIds: [],
    place: {
      id: DEMO_SHOP_IDS.florist,
      name: 'Boglárka Virágbolt',
      lat: 47.5052,
      lon: 19.0379,
      address: 'Budapest, Fő utca 40.',
      hours: 'Mo-Fr 08:00-17:00',
    },
    offers: [],
  },
] as const;

/** Inserts only missing rows, so that a developer's edits persist across restarts. */
export function seedDemoShops(
  { database, clock }: ServerContext,
  { owner }: DemoUsers,
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { symbol, ...program } of DEMO_PROGRAMS) {
      if ((await transaction.$count(cardPrograms, eq(cardPrograms.id, program.id))) > 0) continue;
      const logo = await drawLogo({ symbol, color: program.color });
      const logoPhotoId = await insertDemoPhoto(transaction, { bytes: logo }, clock);
      await saveCardProgram(transaction, { ...program, logoPhotoId });
    }

    for (const [index, { style, programIds, place, offers }] of DEMO_SHOPS.entries()) {
      if ((await transaction.$count(places, eq(places.id, place.id))) === 0) {
        await createPlace(
          transaction,
          {
            ...place,
            category: 'shop',
            // The florist has no owner, so that a member can claim it.
            ...(place.id === DEMO_SHOP_IDS.florist
              ? { source: 'user' }
              : { source: 'business', ownerId: owner.id }),
            phone: `+1 202 555 015${index}`,
            website: 'https://example.com',
            email: 'shop@example.com',
            photos: [
              await insertDemoPhoto(transaction, { bytes: await drawStorefront(style) }, clock),
              await insertDemoPhoto(transaction, { bytes: await drawShelves(style) }, clock),
            ],
            acceptedCardProgramIds: [...programIds],
            isSample: true,
          },
          clock,
        );
      }

      const validTo = formatLocalDate(clock.getTimeMs() + (index + 1) * 7 * DAY_MS);
      for (const offer of offers) {
        await transaction
          .insert(promotions)
          .values({
            ...offer,
            id: createDemoId(offer.title),
            placeId: place.id,
            authorId: owner.id,
            validTo,
          })
          .onConflictDoUpdate({ target: promotions.id, set: { validTo } });
      }
    }
    await republishPromotions(transaction, Object.values(DEMO_SHOP_IDS));
  });
}
