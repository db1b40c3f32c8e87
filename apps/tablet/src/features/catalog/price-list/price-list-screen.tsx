import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { PricedItem } from '@pergola/engine';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../../navigation';
import { ActionMenu, QueryView, useLayout, useTexts, type MenuAction } from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { usePermission, useSession } from '../../session';
import { useIsOnline } from '../../sync';
import { ExportDialog } from '../export-dialog';
import { usePriceList } from '../use-catalog';
import { BulkChangeDialog } from './bulk-change-dialog';
import { ItemDialog } from './item-dialog';
import { PriceListContent } from './price-list-content';
import { priceListTexts } from './texts';

type OpenDialog = { kind: 'item'; item: PricedItem | null } | { kind: 'bulk-change' | 'export' } | null;

export function PriceListScreen(): ReactNode {
  const t = useTexts(priceListTexts);
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const { isWide, isPhone } = useLayout();
  const isOnline = useIsOnline();
  const canEdit = usePermission('boq.pricelist');
  const query = usePriceList();
  const [dialog, setDialog] = useState<OpenDialog>(null);
  const closeDialog = (): void => setDialog(null);

  const editActions: MenuAction[] = [
    { label: t('import'), icon: FileUp, onPress: () => navigation.navigate('PriceListImport') },
    { label: t('changePrices'), icon: Percent, onPress: () => setDialog({ kind: 'bulk-change' }) },
  ];
  const secondaryActions: MenuAction[] = [
    { label: t('export'), icon: FileSpreadsheet, onPress: () => setDialog({ kind: 'export' }) },
    ...(canEdit ? editActions : []),
  ];
  const disabledReason = useOfflineReason();
  const actions = !isReadOnly && (
    <>
      {isWide ? (
        secondaryActions.map((action) => <RequestButton key={action.label} {...action} variant="plain" />)
      ) : (
        <ActionMenu
          title={t('title')}
          actions={secondaryActions.map((action) => ({ ...action, disabledReason }))}
        />
      )}
      {canEdit && (
        <RequestButton
          label={t('addItem')}
          variant="primary"
          icon={Plus}
          isLabelHidden={isPhone}
          onPress={() => setDialog({ kind: 'item', item: null })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t(isOnline ? 'subtitle' : 'offlineSubtitle')}
      layout="fill"
      actions={actions}
    >
      <QueryView query={query}>
        {(priceList) => (
          <PriceListContent priceList={priceList} onEditItem={(item) => setDialog({ kind: 'item', item })} />
        )}
      </QueryView>
      {dialog?.kind === 'item' && (
        <ItemDialog
          item={query.data?.items.find(({ id }) => id === dialog.item?.id) ?? dialog.item}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'bulk-change' && query.data && (
        <BulkChangeDialog priceList={query.data} onClose={closeDialog} />
      )}
      {dialog?.kind === 'export' && (
        <ExportDialog
          fileName={t('title')}
          fetchFile={(exportQuery) => api.call(catalogRoutes.exportPriceList, { query: exportQuery })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
