import type { Rack, RackItem, RackStock } from '@pergola/domain/workshop';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../../navigation';
import { Button, EmptyState, IconButton, useLayout, useTexts } from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { usePermission } from '../../session';
import { useRack } from '../workshop-queries';
import { AddStockDialog } from './add-stock-dialog';
import { CountDialog, RackSettingsDialog } from './edit-dialogs';
import { RackList } from './rack-list';
import { rackTexts } from './texts';

function RackView({ rack: { items, minOffcutMm } }: { rack: Rack }): ReactNode {
  const t = useTexts(rackTexts);
  const { isPhone } = useLayout();
  const canEdit = usePermission('manufacturing.edit');
  const [dialog, setDialog] = useState<'add' | 'settings' | null>(null);
  const [editedItem, setEditedItem] = useState<RackItem | null>(null);
  const [previousStock, setPreviousStock] = useState<RackStock | null>(null);

  function finishAdding(stock: RackStock): void {
    setPreviousStock(stock);
    setDialog(null);
  }

  const actions = canEdit && (
    <>
      <IconButton icon={Settings2} label={t('settings')} onPress={() => setDialog('settings')} />
      <Button
        variant="primary"
        icon={Plus}
        label={t('add')}
        isLabelHidden={isPhone}
        onPress={() => setDialog('add')}
      />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={t('subtitle', { minOffcutMm })} layout="list" actions={actions}>
      {items.length === 0 ? (
        <EmptyState icon={Warehouse} title={t('empty')} message={t('emptyHint')} />
      ) : (
        <RackList items={items} onEdit={canEdit ? setEditedItem : undefined} />
      )}
      {dialog === 'add' && (
        <AddStockDialog
          previousStock={previousStock}
          onAdded={finishAdding}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'settings' && (
        <RackSettingsDialog minOffcutMm={minOffcutMm} onClose={() => setDialog(null)} />
      )}
      {editedItem && <CountDialog item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}

export function RackScreen(): ReactNode {
  const t = useTexts(rackTexts);
  const query = useRack();
  return query.data ? <RackView rack={query.data} /> : <PendingScreen title={t('title')} query={query} />;
}
