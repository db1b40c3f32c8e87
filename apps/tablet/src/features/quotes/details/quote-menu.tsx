import type { ApiClient } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { getQuoteTitle, isOrder, isQuoteAcceptable, isQuoteOpen, type Quote } from '@pergola/domain/quotes';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import {
  ActionMenu,
  ConfirmDialog,
  useLanguage,
  useTexts,
  type IconSource,
  type MenuAction,
} from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { usePermission } from '../../session';
import { useQuoteMutation } from '../use-quote-mutation';
import { detailsTexts } from './details-texts';
import { ReasonDialog, type ActionWithReason } from './reason-dialog';

type Write = (api: ApiClient, params: { id: string }) => Promise<unknown>;

const CONFIRMED_WRITES = {
  accept: (api, params) => api.call(quoteRoutes.acceptQuote, { params, body: {} }),
  restoreQuoted: (api, params) =>
    api.call(quoteRoutes.restoreQuoteDesigns, { params, body: { source: 'quoted' } }),
  revokeLink: (api, params) => api.call(quoteRoutes.revokeQuoteLink, { params }),
  createLink: (api, params) => api.call(quoteRoutes.createQuoteLink, { params }),
  delete: (api, params) => api.call(quoteRoutes.deleteQuote, { params }),
} satisfies Record<string, Write>;

type ConfirmedAction = keyof typeof CONFIRMED_WRITES;
type Action = ConfirmedAction | ActionWithReason;

const DESTRUCTIVE_ACTIONS: Action[] = ['cancel', 'revokeLink', 'delete'];

interface ConfirmationProps {
  quoteId: string;
  action: ConfirmedAction;
  onClose: () => void;
}

function Confirmation({ quoteId, action, onClose }: ConfirmationProps): ReactNode {
  const t = useTexts(detailsTexts);
  const navigation = useAppNavigation();
  const write = useQuoteMutation(
    (api) => CONFIRMED_WRITES[action](api, { id: quoteId }),
    () => {
      onClose();
      if (action !== 'delete') return;
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Quotes');
    },
  );
  return (
    <ConfirmDialog
      title={t(action)}
      message={t(`${action}Message`)}
      confirmLabel={t(action)}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      isBusy={write.isPending}
      error={write.error}
      onConfirm={write.mutate}
      onClose={onClose}
    />
  );
}

export function QuoteMenu({ quote }: { quote: Quote }): ReactNode {
  const t = useTexts(detailsTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const isNumbered = quote.number !== null;
  const canCreate = usePermission('quotes.create');
  const canEdit = usePermission('quotes.edit') && isNumbered;
  const canDelete = usePermission('quotes.delete');
  const canEditDesign = usePermission('design.edit');
  const [action, setAction] = useState<Action | null>(null);

  function createMenuAction(key: Action, icon: IconSource): MenuAction {
    return {
      label: t(key),
      icon,
      isDestructive: DESTRUCTIVE_ACTIONS.includes(key),
      disabledReason: offlineReason,
      onPress: () => setAction(key),
    };
  }

  const dialogProps = { quoteId: quote.id, onClose: () => setAction(null) };
  return (
    <>
      <ActionMenu
        title={getQuoteTitle(quote, language)}
        actions={[
          canEdit && isQuoteAcceptable(quote, new Date()) && createMenuAction('accept', CircleCheck),
          canEdit && isQuoteOpen(quote) && createMenuAction('decline', CircleX),
          canCreate &&
            isNumbered && {
              label: t(isOrder(quote) ? 'changeOrder' : 'newQuote'),
              icon: FilePlus,
              onPress: () =>
                navigation.navigate('QuoteEditor', { projectId: quote.projectId }, { pop: true }),
            },
          canEdit && canEditDesign && createMenuAction('restoreQuoted', Undo),
          canEdit &&
            (quote.linkUrl ? createMenuAction('revokeLink', Unlink) : createMenuAction('createLink', Link)),
          canEdit && isOrder(quote) && createMenuAction('cancel', Ban),
          canDelete && quote.status === 'draft' && createMenuAction('delete', Trash),
        ]}
      />
      {action === 'decline' || action === 'cancel' ? (
        <ReasonDialog action={action} {...dialogProps} />
      ) : (
        action && <Confirmation action={action} {...dialogProps} />
      )}
    </>
  );
}
