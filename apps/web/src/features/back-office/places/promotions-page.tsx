import { promotionRoutes } from '@guide/core/promotions';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import { ReasonButton } from '../form';
import { DataTable, SectionPage, useRouteQuery } from '../shared';

export function PromotionsPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate } = useFormatter();
  return (
    <SectionPage title={t('promotions.title')} description={t('promotions.description')}>
      <QueryState query={useRouteQuery(promotionRoutes.listPromotions, {})}>
        {({ promotions }) => (
          <DataTable
            rows={promotions}
            columns={[
              {
                header: t('fields.name'),
                renderCell: ({ title }) => title,
                renderDetail: ({ description }) => description,
              },
              {
                header: t('fields.shop'),
                renderCell: ({ placeName }) => placeName,
                renderDetail: ({ category }) => t(`promotions.categories.${category}`),
              },
              {
                header: t('fields.discountPercent'),
                isNumeric: true,
                renderCell: ({ discountPercent }) => discountPercent && `${discountPercent}%`,
              },
              {
                header: t('fields.validTo'),
                isNumeric: true,
                renderCell: ({ validTo }) => formatDate(Date.parse(validTo)),
              },
            ]}
            renderActions={({ id, title }) => (
              <ReasonButton
                label={t('actions.remove')}
                subject={title}
                sendRequest={(body) =>
                  api.request(promotionRoutes.removePromotion, { params: { id }, body })
                }
              />
            )}
          />
        )}
      </QueryState>
    </SectionPage>
  );
}
