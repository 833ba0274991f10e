import { promotionRoutes } from '@guide/core/contracts/promotions';
import type { Place } from '@guide/core/places';
import type { Promotion } from '@guide/core/promotions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePolledQuery } from '../../../hooks/use-polled-query';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Badge,
  Button,
  Section,
  SectionHeading,
  SPACING,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../../ui';
import { PromotionRow, usePlacePromotions } from '../../promotions';
import { SubmissionList, type OwnSubmission } from '../../submissions';

interface ShopPromotionsProps {
  place: Place;
  /** The shop's promotions that are not live. */
  submissions: OwnSubmission[];
}

export function ShopPromotions({ place, submissions }: ShopPromotionsProps) {
  const { t } = useTranslation(['business', 'promotions']);
  const { api, publicData, sync } = useRuntime();
  const requestConfirmation = useConfirm();
  // The public feed is cached, so it can list an ended promotion for some seconds longer.
  const [endedIds, setEndedIds] = useState<string[]>([]);
  const promotions = usePlacePromotions(place).filter(({ id }) => !endedIds.includes(id));
  const { data: broadcasts } = usePolledQuery(
    ['promotion-recipients'],
    (userApi) => userApi.request(promotionRoutes.listRecipientCounts, {}),
    { enabled: promotions.length > 0 },
  );

  const endAction = useAsyncAction(async ({ id, title }: Promotion) => {
    const isConfirmed = await requestConfirmation({
      title: t('promotion.endQuestion'),
      message: t('promotion.endMessage', { title }),
      confirmLabel: t('promotion.end'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.request(promotionRoutes.endPromotion, { params: { id } });
    setEndedIds((previous) => [...previous, id]);
    void sync.runTask(publicData.promotions.synchronizeData);
  });

  return (
    <>
      <SectionHeading title={t('promotions:title')} />
      <SubmissionList submissions={submissions} />
      {promotions.map((promotion) => (
        <PromotionRow key={promotion.id} promotion={promotion}>
          <RecipientCount
            count={broadcasts?.promotions.find(({ id }) => id === promotion.id)?.recipientCount}
          />
          <View style={styles.footer}>
            <View>
              <Badge tone="success" label={t('shop.live')} />
            </View>
            <Button
              variant="dangerText"
              label={t('promotion.end')}
              accessibilityLabel={`${t('promotion.end')}: ${promotion.title}`}
              onPress={() => endAction.run(promotion)}
            />
          </View>
        </PromotionRow>
      ))}
      {promotions.length + submissions.length === 0 && (
        <Section>
          <Text color="textMuted">{t('promotion.empty')}</Text>
        </Section>
      )}
    </>
  );
}

function RecipientCount({ count }: { count: number | undefined }) {
  const { t } = useTranslation('business');
  if (count === undefined) return null;
  return (
    <Text variant="caption" color="textMuted">
      {count > 0 ? t('promotion.recipientCount', { count }) : t('promotion.noRecipients')}
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -SPACING.md,
  },
});
