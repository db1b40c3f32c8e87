import { commonTexts } from '@pergola/locale';
import { StackActions, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';

import { IconButton, useTexts } from '../ui';
import { ScreenDefinitionContext } from './screen-definition';
import { useAppNavigation } from './screen-params';

/** Renders nothing on a section's first screen. */
export function BackButton(): ReactNode {
  const t = useTexts(commonTexts);
  const definition = useContext(ScreenDefinitionContext);
  const navigation = useAppNavigation();
  const { params } = useRoute();
  if (definition === null || definition.name === definition.section) return null;
  const parent = definition.getParent?.(params as never) ?? { name: definition.section, params: undefined };

  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(parent.name, parent.params));
  }

  return <IconButton icon={ArrowLeft} isIconDirectional label={t('back')} onPress={goBack} />;
}
