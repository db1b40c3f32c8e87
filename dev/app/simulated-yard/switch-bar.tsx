import { AR_QUERY_KEY } from '@pergola/tablet/src/features/scene/use-ar-capabilities';
import { Button, Dialog, Row, Text, Toggle, useColors, useTexts } from '@pergola/tablet/src/ui';
import { useQueryClient } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';

import { setSwitch, SWITCH_NAMES, useSwitches, type SwitchName } from './switches';
import { yardTexts } from './yard-texts';

/** Marks the yard as simulated, and opens its switches. */
export function SwitchBar({ status }: { status: string }): ReactNode {
  const t = useTexts(yardTexts);
  const switches = useSwitches();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);

  function changeSwitch(name: SwitchName, isOn: boolean): void {
    setSwitch(name, isOn);
    void queryClient.invalidateQueries({ queryKey: [AR_QUERY_KEY] });
  }

  return (
    <Row style={{ backgroundColor: useColors().infoSoft }}>
      <Button label={t('title')} variant="plain" icon={FlaskConical} onPress={() => setIsOpen(true)} />
      <Text variant="caption" grow>
        {status}
      </Text>
      {isOpen && (
        <Dialog title={t('title')} onClose={() => setIsOpen(false)}>
          {SWITCH_NAMES.map((name) => (
            <Toggle
              key={name}
              label={t(name)}
              value={switches[name] ?? false}
              onChange={(isOn) => changeSwitch(name, isOn)}
            />
          ))}
        </Dialog>
      )}
    </Row>
  );
}
