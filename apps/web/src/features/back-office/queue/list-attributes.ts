import type { CardProgram } from '@guide/core/club';
import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import type { Formatter } from '@guide/core/format';
import type { Coordinates } from '@guide/core/geo';
import { extractListing, type CarPark, type Listing } from '@guide/core/places';
import { getDirectionName, getEventNameKey } from '@guide/core/road-events';
import type { TFunction } from 'i18next';
import type { backOffice } from '../../../i18n/locales/en/back-office';

export type AttributeName = keyof typeof backOffice.fields;

/** Display text by field. `photos` holds ids, separated by spaces. */
export type Attributes = Partial<Record<AttributeName, string>>;

interface AttributeContext {
  t: TFunction<['backOffice', 'roadEvents']>;
  formatter: Formatter;
  programs: CardProgram[];
}

const formatPosition = ({ lat, lon }: Coordinates) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
const formatPercent = (percent?: number) => (percent === undefined ? '' : `${percent}%`);

/** Translates the keywords of the `opening_hours` syntax, and keeps all other text for review. */
function translateHours(hours: string, t: AttributeContext['t']): string {
  const termsByKeyword: Record<string, string> = t('hoursTerms', { returnObjects: true });
  const translateWord = (word: string) =>
    (Object.hasOwn(termsByKeyword, word) && termsByKeyword[word]) || word;
  return hours.replace(/\p{L}+/gu, translateWord).replace(/;\s*/g, '\n');
}

function listListingAttributes(listing: Listing, { t, programs }: AttributeContext): Attributes {
  const { name, address, description, phone, website, email, hours, discountText } = listing;
  const getProgramName = (id: string) =>
    programs.find((program) => program.id === id)?.name ?? t('unknown');
  return {
    name,
    category: t(`places.categories.${listing.category}`),
    address,
    position: formatPosition(listing),
    description,
    phone,
    website,
    email,
    hours: translateHours(hours, t),
    discountPercent: formatPercent(listing.discountPercent),
    discountText,
    acceptedCards: listing.acceptedCardProgramIds.map(getProgramName).sort().join(', '),
    photos: listing.photos.join(' '),
  };
}

function listTariffAttributes({ tariffPerHour, tariffNote }: CarPark = {}): Attributes {
  return { tariffPerHour: tariffPerHour?.toString(), tariffNote: tariffNote || undefined };
}

/** Lists the published values that an approval of `item` would replace, if it replaces any. */
export function listPreviousAttributes(
  { content, place }: QueueItem,
  context: AttributeContext,
): Attributes | undefined {
  if (!place) return undefined;
  if (content.type === 'revision') return listListingAttributes(extractListing(place), context);
  return content.type === 'tariff' ? listTariffAttributes(place.carPark) : undefined;
}

function listRoadEventAttributes(
  event: NonNullable<QueueItem['roadEvent']>,
  { t, formatter }: AttributeContext,
): Attributes {
  const { heading, speedLimit, requestedValidTo } = event;
  return {
    type: t(`roadEvents:${getEventNameKey(event)}`),
    source: event.source,
    direction: t(`roadEvents:directions.${getDirectionName(heading)}`),
    speedLimit: speedLimit?.toString(),
    startAt: formatter.formatDateTime(Date.parse(event.validFrom)),
    endAt: requestedValidTo && formatter.formatDateTime(Date.parse(requestedValidTo)),
    note: event.note,
    votes: t('roadEvents.votes', {
      confirmations: event.confirmations,
      goneVotes: event.goneVotes,
    }),
  };
}

/** Lists everything that an approval of `item` would publish, and the evidence for the decision. */
export function listItemAttributes(
  { content, place, roadEvent }: QueueItem,
  context: AttributeContext,
): Attributes {
  const { t, formatter } = context;
  switch (content.type) {
    case 'listing':
    case 'revision':
      return listListingAttributes(content.listing, context);
    case 'place':
      return listListingAttributes(extractListing(content.place), context);
    case 'event':
      return {
        ...listListingAttributes(
          extractListing({ ...content.event, category: content.event.kind }),
          context,
        ),
        category: t(`places.eventKinds.${content.event.kind}`),
        startAt: formatter.formatDateTime(Date.parse(content.event.startAt)),
        endAt: formatter.formatDateTime(Date.parse(content.event.endAt)),
      };
    case 'claim':
    case 'wrongInfo':
      return place ? listListingAttributes(extractListing(place), context) : {};
    case 'tariff':
      return { ...listTariffAttributes(content.tariff), photos: content.tariff.photoId };
    case 'promotion':
      return {
        shop: place?.name,
        description: content.promotion.description,
        category: t(`promotions.categories.${content.promotion.category}`),
        discountPercent: formatPercent(content.promotion.discountPercent),
        validTo: formatter.formatDate(Date.parse(content.promotion.validTo)),
      };
    default:
      return roadEvent ? listRoadEventAttributes(roadEvent, context) : {};
  }
}
