import { promotionRoutes } from '@guide/core/promotions';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import { ReasonButton } from '../form';
import {
  DataTable,
  Pager,
  SearchInput,
  SectionPage,
  useListFilter,
  useRouteQuery,
} from '../shared';

export function PromotionsPage() {
  const { t } = useTranslation('backOffice');
  const { formatDate } = useFormatter();
  const [filter, updateFilter] = useListFilter(promotionRoutes.listPromotions);
  return (
    <SectionPage title={t('promotions.title')} description={t('promotions.description')}>
      <Group>
        <SearchInput label={t('promotions.search')} value={filter.search} onChange={updateFilter} />
      </Group>
      <QueryState query={useRouteQuery(promotionRoutes.listPromotions, { query: filter })}>
        {({ promotions, totalCount }) => (
          <>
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
                  renderCell: ({ discountPercent }) =>
                    discountPercent ? `${discountPercent}%` : '–',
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
            <Pager
              offset={filter.offset}
              rowCount={promotions.length}
              totalCount={totalCount}
              onChange={updateFilter}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}
