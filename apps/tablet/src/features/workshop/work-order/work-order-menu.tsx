import { workshopRoutes } from '@pergola/api/routes/workshop';
import { DXF_CONTENT_TYPE } from '@pergola/documents/dxf';
import { writeWorkOrderDxf } from '@pergola/documents/production';
import type { WorkOrder } from '@pergola/domain/workshop';
import { useMutation } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Folder from 'lucide-react-native/icons/folder';
import Ruler from 'lucide-react-native/icons/ruler';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import { ActionMenu, Dialog, ErrorNotice, useTexts } from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { usePermission } from '../../session';
import { DatesDialog } from '../dates-dialog';
import { useWorkshopMutation } from '../workshop-queries';
import { workOrderTexts } from './texts';

export function WorkOrderMenu({
  workOrder,
  title,
  fileStem,
}: {
  workOrder: WorkOrder;
  title: string;
  fileStem: string;
}): ReactNode {
  const t = useTexts(workOrderTexts);
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const canEdit = usePermission('manufacturing.edit');
  const canRelease = usePermission('manufacturing.release');
  const disabledReason = useOfflineReason();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const { id, projectId, bars } = workOrder;

  const exportDxf = useMutation({
    async mutationFn() {
      await sharing.exportFile({
        name: `${fileStem}.dxf`,
        contentType: DXF_CONTENT_TYPE,
        bytes: writeWorkOrderDxf(workOrder),
      });
    },
  });
  const cancelRecuts = useWorkshopMutation((api) =>
    api.call(workshopRoutes.cancelRecuts, { params: { id } }),
  );
  const failedAction = [exportDxf, cancelRecuts].find((action) => action.isError);
  const hasUncutRecut = bars.some((bar) => bar.isRecut && bar.status === 'planned');

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          (canEdit || canRelease) && {
            label: t('dates'),
            icon: CalendarDays,
            disabledReason,
            onPress: () => setIsEditingDates(true),
          },
          canRelease && {
            label: t('reissue'),
            icon: Ruler,
            disabledReason,
            onPress: () => navigation.navigate('Release', { projectId }),
          },
          { label: t('exportDxf'), icon: DraftingCompass, onPress: exportDxf.mutate },
          {
            label: t('openProject'),
            icon: Folder,
            onPress: () => navigation.navigate('ProjectEditor', { projectId }),
          },
          {
            label: t('history'),
            icon: Clock,
            onPress: () => navigation.navigate('ProjectHistory', { projectId }),
          },
          canEdit &&
            hasUncutRecut && {
              label: t('cancelRecuts'),
              icon: Undo2,
              disabledReason,
              onPress: cancelRecuts.mutate,
            },
        ]}
      />
      {isEditingDates && <DatesDialog job={workOrder} onClose={() => setIsEditingDates(false)} />}
      {failedAction && (
        <Dialog title={title} onClose={failedAction.reset}>
          <ErrorNotice error={failedAction.error} />
        </Dialog>
      )}
    </>
  );
}
