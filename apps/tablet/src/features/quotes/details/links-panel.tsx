import { quoteFieldTexts, type QuoteDetails } from '@pergola/domain/quotes';
import { isolateLtr, isolateText } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAppNavigation } from '../../../navigation';
import { ListRow, Panel, useTexts } from '../../../ui';
import { usePermission } from '../../session';
import { useProject } from '../../sync';
import { detailsTexts } from './details-texts';

/** The first number in a phone field, which is free text. */
const PHONE_NUMBER = /\+?\d[\d ()-]{5,}\d/;

function CallRow({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const t = useTexts(detailsTexts);
  const call = useMutation({ mutationFn: () => Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`) });
  return (
    <ListRow
      icon={Phone}
      title={t(call.isError ? 'cannotCall' : 'call')}
      subtitle={isolateLtr(phoneNumber)}
      onPress={call.mutate}
    />
  );
}

export function LinksPanel({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(detailsTexts);
  const tField = useTexts(quoteFieldTexts);
  const navigation = useAppNavigation();
  const canViewProject = usePermission('project.view');
  const { projectId, copy } = quote;
  const { project } = useProject(projectId);
  const phoneNumber = (project ? project.customerPhone : copy?.content.customer.phone)?.match(
    PHONE_NUMBER,
  )?.[0];
  return (
    <Panel isList>
      {copy && (
        <ListRow
          icon={FileText}
          title={t('viewDocument')}
          onPress={() => navigation.navigate('QuoteDocument', { quoteId: quote.id })}
        />
      )}
      {phoneNumber !== undefined && <CallRow phoneNumber={phoneNumber} />}
      {canViewProject && (
        <ListRow
          icon={Folder}
          title={isolateText(quote.projectName)}
          subtitle={tField('projectName')}
          onPress={() => navigation.navigate('ProjectEditor', { projectId }, { pop: true })}
        />
      )}
      {canViewProject && (
        <ListRow
          icon={Clock}
          title={t('history')}
          onPress={() => navigation.navigate('ProjectHistory', { projectId })}
        />
      )}
    </Panel>
  );
}
