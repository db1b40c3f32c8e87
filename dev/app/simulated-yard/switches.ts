import { atom, createStore, useAtomValue } from 'jotai';

/** `?yard=lidar,scale-error` starts the app with those switches on. */
export const SWITCH_NAMES = ['lidar', 'scale-error', 'lost-tracking', 'denied-camera'] as const;
export type SwitchName = (typeof SWITCH_NAMES)[number];
type Switches = Partial<Record<SwitchName, boolean>>;

const store = createStore();
const switchesAtom = atom<Switches>({});

export function isSwitchOn(name: SwitchName): boolean {
  return store.get(switchesAtom)[name] ?? false;
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  store.set(switchesAtom, (switches) => ({ ...switches, [name]: isOn }));
}

export function useSwitches(): Switches {
  return useAtomValue(switchesAtom, { store });
}
