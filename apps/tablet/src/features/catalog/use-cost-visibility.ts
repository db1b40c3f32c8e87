import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Costs start hidden and hide again when the screen loses focus, because a customer may be watching. */
export function useCostVisibility(): [boolean, (isVisible: boolean) => void] {
  const [isVisible, setIsVisible] = useState(false);
  useFocusEffect(useCallback(() => () => setIsVisible(false), []));
  return [isVisible, setIsVisible];
}
