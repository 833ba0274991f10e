import { Checkbox, Group, type CheckboxProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Tracks which of the `visibleIds` are checked. An id that leaves the list is no longer selected. */
export function useSelection(visibleIds: readonly string[]) {
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const selectedIds = visibleIds.filter((id) => checkedIds.includes(id));

  function getCheckboxProps(ids: readonly string[]): CheckboxProps {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    const checkedCount = selectedIds.length - otherIds.length;
    const checked = checkedCount > 0 && checkedCount === ids.length;
    return {
      size: 'md',
      checked,
      indeterminate: checkedCount > 0 && !checked,
      onChange: () => setCheckedIds(checked ? otherIds : [...otherIds, ...ids]),
    };
  }

  return { visibleIds, selectedIds, getCheckboxProps };
}

interface SelectionBarProps {
  selection: ReturnType<typeof useSelection>;
  /** The actions on the selected rows. */
  children: ReactNode;
}

export function SelectionBar({ selection, children }: SelectionBarProps) {
  const { t } = useTranslation('backOffice');
  return (
    <Group gap="xs" pl={{ sm: 'xs' }}>
      <Checkbox
        label={t('contributors.selectAll')}
        mr="auto"
        {...selection.getCheckboxProps(selection.visibleIds)}
      />
      {children}
    </Group>
  );
}
