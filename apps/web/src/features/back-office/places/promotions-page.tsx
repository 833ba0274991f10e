import { promotionRoutes } from '@guide/core/contracts/promotions';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { ReasonButton } from '../form';
import { PagedTable, SearchInput, SectionPage, usePagedList } from '../shared';

export function PromotionsPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate } = useFormatter();
  const list = usePagedList(promotionRoutes.listPromotions);
  return (
    <SectionPage title={t('promotions.title')} description={t('promotions.description')}>
      <Group>
        <SearchInput
          label={t('promotions.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('promotions.empty')}
        getRows={({ promotions }) => promotions}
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
            renderCell: ({ discountPercent }) => (discountPercent ? `${discountPercent}%` : '–'),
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
    </SectionPage>
  );
}
