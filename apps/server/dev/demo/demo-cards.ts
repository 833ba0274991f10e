import { CARD_COLORS, type CardContent } from '@guide/core/cards';
import { addIssuedCard } from '../../src/modules/cards';
import type { ServerContext } from '../../src/server-module';
import type { DemoUsers } from './demo-users';

/** The first two match brands of the sample dataset. */
const DEMO_CARDS = [
  {
    id: 'c4a0d000-0000-4000-8000-000000000001',
    name: 'Kosár hűségkártya',
    barcodeFormat: 'ean13',
    barcodeValue: '5991234567894',
    color: CARD_COLORS.red,
  },
  {
    id: 'c4a0d000-0000-4000-8000-000000000002',
    name: 'Buborék',
    barcodeFormat: 'qr',
    barcodeValue: 'BUB-00482913',
    color: CARD_COLORS.purple,
  },
  {
    id: 'c4a0d000-0000-4000-8000-000000000003',
    name: 'Olvasójegy',
    barcodeFormat: 'code39',
    barcodeValue: '00731056',
    color: CARD_COLORS.yellow,
  },
] satisfies (Partial<CardContent> & { id: string })[];

export function seedDemoCards(context: ServerContext, { member }: DemoUsers): Promise<void> {
  return context.database.transaction(async (transaction) => {
    for (const card of DEMO_CARDS)
      await addIssuedCard(transaction, { ...card, userId: member.id }, context);
  });
}
