import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from './buttons';
import { RowGroup } from './Card';

/** Enough for a usual day's stops or visits. */
const COLLAPSED_ROW_COUNT = 25;

/** A <RowGroup> that mounts only its first rows until "Show all" is pressed. */
export function ExpandableRowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = useExpandableRows(children);
  return <RowGroup>{rows}</RowGroup>;
}

/** Like <ExpandableRowGroup>, without the card and the dividers. */
export function ExpandableRows({ children }: { children: ReactNode }): ReactNode {
  return useExpandableRows(children);
}

function useExpandableRows(children: ReactNode): ReactNode[] {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  if (isExpanded || rows.length <= COLLAPSED_ROW_COUNT) return rows;
  return [
    ...rows.slice(0, COLLAPSED_ROW_COUNT),
    <LinkButton
      key="showAll"
      label={t('showAll', { count: rows.length })}
      onPress={() => setIsExpanded(true)}
    />,
  ];
}
