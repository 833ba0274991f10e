import type { MemberRecords } from './member-records';

/** `expectedText` is a text, field value or label that no empty, error or sign-in state shows. */
type RouteCase = [expectedText: string, params?: Record<string, string>];

/** Returns the cases of each file in src/app: at least one, and one for each parameter it reads. */
export function createRouteCases({
  cardId,
  cardProgramId,
  carParkId,
  reportId,
  roadEventId,
  sessionId,
  shopId,
  submissionIds,
  vehicleId,
}: MemberRecords): Record<string, [RouteCase, ...RouteCase[]]> {
  return {
    '/': [['Drive mode']],
    '/+not-found': [['This link leads nowhere']],
    '/attractions': [['Published concert'], ['Nearest first', { view: 'places' }]],
    '/bluetooth-help': [['trafficguide://start-drive']],
    '/business': [['Own shop']],
    '/business/claim': [
      ['How can we check that it is yours?', { placeId: carParkId }],
      ['Pending evidence', { placeId: carParkId, submissionId: submissionIds.claim }],
    ],
    '/business/find': [['Own shop']],
    '/business/listing': [
      ['Send for review'],
      ['Own shop', { placeId: shopId }],
      ['Pending shop', { submissionId: submissionIds.listing }],
      ['Pending revision', { placeId: shopId, submissionId: submissionIds.revision }],
    ],
    '/business/promotion': [
      ['Own shop', { placeId: shopId }],
      ['Pending promotion', { placeId: shopId, submissionId: submissionIds.promotion }],
    ],
    '/business/shops/[id]': [['Published promotion', { id: shopId }]],
    '/car': [['Behind the bakery']],
    '/car-parks': [['Listed car park']],
    '/card-request': [['Own shop']],
    '/card-request/form': [['Postal address', { cardProgramId }]],
    '/categories/[category]': [['Own shop', { category: 'shop' }]],
    '/cycling': [['Published bike tour']],
    '/destination': [
      [
        'Number 99 is not on the map',
        {
          name: 'Hajós utca',
          area: 'Budapest',
          lat: '47.5',
          lon: '19.05',
          missingHouseNumber: '99',
        },
      ],
    ],
    '/drive': [['End drive mode']],
    '/end-drive': [['Drive mode has ended']],
    '/help': [['Send feedback']],
    '/help/licenses': [['test-library']],
    '/help/self-check': [['Location access']],
    '/notification-preferences': [
      ['Road alerts'],
      ['You hear about new promotions', { firstSection: 'promotions' }],
    ],
    '/parking-history': [['ABC-123']],
    '/places/[id]': [
      ['Published promotion', { id: shopId }],
      ['Listed car park', { id: carParkId }],
    ],
    '/promotions': [['Published promotion']],
    '/report': [['Send report'], ['Own note', { reportId }]],
    '/road-events/[id]': [['One lane is closed', { id: roadEventId }]],
    '/search': [
      ['Pharmacies'],
      ['Own shop', { q: 'own' }],
      ['Own shop', { q: 'own', saveAs: 'work' }],
    ],
    '/sign-in': [['Send code'], ['Your session has ended', { reason: 'expired' }]],
    '/start-drive': [['End drive mode']],
    '/submissions': [['Pending place'], ['Police check']],
    '/submissions/add': [
      ['Send for review', { category: 'cycling' }],
      ['Pending place', { submissionId: submissionIds.place }],
      ['Pending event', { submissionId: submissionIds.event }],
    ],
    '/trip-settings': [['Remind me to pay']],
    '/submissions/tariff': [
      ['Photo of the price board', { placeId: carParkId }],
      ['Pending tariff', { placeId: carParkId, submissionId: submissionIds.tariff }],
    ],
    '/vehicles': [['Own van']],
    '/vehicles/edit': [['Licence plate'], ['Own van', { id: vehicleId }]],
    '/wallet/[id]': [['Enlarge', { id: cardId }]],
    '/wallet/[id]/edit': [['Own card', { id: cardId }]],
    '/wallet/add': [['Enter manually']],
    '/wallet/conflicts': [['Conflicting card']],
    '/wallet/transfer': [['Export cards']],
    '/wrong-info': [['Listed car park', { placeId: carParkId }]],
    // A tab stays mounted, and would slow down every later route.
    '/account': [['Teszt Elek']],
    '/cards': [['Own card']],
    '/discover': [['1 on now']],
    '/parking': [['ABC-123'], ['Did the operator confirm STOP?', { stop: sessionId }]],
  };
}
