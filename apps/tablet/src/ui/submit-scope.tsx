import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

const SubmitHandlersContext = createContext<Set<() => void> | null>(null);

/** In a browser, Enter in a field inside the scope presses the scope's primary button, as in an HTML form. */
export function SubmitScope({ children }: { children: ReactNode }): ReactNode {
  const [handlers] = useState(() => new Set<() => void>());
  return <SubmitHandlersContext value={handlers}>{children}</SubmitHandlersContext>;
}

/** Registers `onSubmit` with the nearest scope, unless it is null. */
export function useSubmitHandler(onSubmit: (() => void) | null): void {
  const handlers = useContext(SubmitHandlersContext);
  useEffect(() => {
    if (handlers === null || onSubmit === null) return undefined;
    handlers.add(onSubmit);
    return () => void handlers.delete(onSubmit);
  }, [handlers, onSubmit]);
}

/** The props with which a field submits its scope. On a device, the return key only closes the keyboard. */
export function useSubmitOnEnter(): TextInputProps {
  const handlers = useContext(SubmitHandlersContext);
  if (Platform.OS !== 'web' || handlers === null) return {};
  return { blurOnSubmit: false, onSubmitEditing: () => [...handlers][0]?.() };
}
