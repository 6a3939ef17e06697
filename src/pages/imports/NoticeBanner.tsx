import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import type { ImportResult } from '../../domain/imports';
import { MessageRow, TruncationNote } from './reportRows';

/** Shows the first of `notices`, with an action that lists the others. */
export function NoticeBanner({
  result: { notices, noticeCount },
}: {
  result: ImportResult;
}): ReactNode {
  const { t } = useTranslation('imports');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstNotice] = notices;
  if (!firstNotice) return null;

  const openAction = {
    label: t('notices.showAll', { total: noticeCount }),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Banner
        tone="warning"
        message={t('notices.first', firstNotice)}
        action={noticeCount > 1 ? openAction : undefined}
      />
      {isSheetOpen && (
        <Sheet list title={t('notices.title')} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={notices}
            renderItem={({ item }) => <MessageRow {...item} />}
            ItemSeparatorComponent={() => <Divider />}
            ListFooterComponent={
              <TruncationNote shownCount={notices.length} totalCount={noticeCount} />
            }
          />
        </Sheet>
      )}
    </>
  );
}
