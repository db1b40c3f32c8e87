import type { Account, Membership } from '@pergola/domain/accounts';
import { atom } from 'jotai';

/** Null while signed out. It is stored on the device, so the app starts signed in with no connection. */
export const accountAtom = atom<Account | null>(null);

export const lastCompanyIdAtom = atom<string | null>(null);

export const membershipAtom = atom((get): Membership | null => {
  const memberships = get(accountAtom)?.memberships ?? [];
  return memberships.find(({ company }) => company.id === get(lastCompanyIdAtom)) ?? memberships[0] ?? null;
});

/** Why the last session ended without the user signing out; the sign-in screen shows it. */
export const sessionErrorAtom = atom<unknown>(null);

/** True after a sign-out or a company switch: the next session opens its first section, not the current address. */
export const shouldOpenFirstSectionAtom = atom(false);
