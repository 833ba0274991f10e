import { Box, Group, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from '../back-office.module.css';

interface Column<TRow> {
  header: string;
  renderCell: (row: TRow) => ReactNode;
  /** A second, muted line. */
  renderDetail?: (row: TRow) => ReactNode;
  isNumeric?: boolean;
}

export interface DataTableProps<TRow> {
  rows: readonly TRow[];
  columns: Column<TRow>[];
  /** Precedes the first cell. */
  renderIcon?: (row: TRow) => ReactNode;
  renderActions?: (row: TRow) => ReactNode;
  /** Replaces a table without rows. */
  emptyState?: ReactNode;
}

function CellDetail({ children }: { children: ReactNode }) {
  return children ? (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  ) : null;
}

export function DataTable<TRow extends object>({
  rows,
  columns,
  renderIcon,
  renderActions,
  emptyState,
}: DataTableProps<TRow>) {
  const { t } = useTranslation('backOffice');
  if (rows.length === 0) return emptyState;
  return (
    <Table verticalSpacing="xs" className={classes.dataTable}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ header, isNumeric }) => (
            <Table.Th key={header} data-numeric={isNumeric}>
              {header}
            </Table.Th>
          ))}
          {renderActions && (
            <Table.Th>
              <VisuallyHidden>{t('table.actions')}</VisuallyHidden>
            </Table.Th>
          )}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row, index) => (
          <Table.Tr key={'id' in row ? String(row.id) : index}>
            {columns.map(({ header, renderCell, renderDetail, isNumeric }, columnIndex) => (
              <Table.Td
                key={columnIndex}
                data-numeric={isNumeric}
                data-label={columnIndex > 0 ? header : undefined}
              >
                <Group gap="sm" wrap="nowrap">
                  {columnIndex === 0 && renderIcon?.(row)}
                  <Box
                    className={classes.cellValue}
                    flex={1}
                    miw={0}
                    fw={columnIndex === 0 ? 500 : undefined}
                  >
                    {renderCell(row)}
                    <CellDetail>{renderDetail?.(row)}</CellDetail>
                  </Box>
                </Group>
              </Table.Td>
            ))}
            {renderActions && (
              <Table.Td className={classes.rowActions}>
                <div>{renderActions(row)}</div>
              </Table.Td>
            )}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
