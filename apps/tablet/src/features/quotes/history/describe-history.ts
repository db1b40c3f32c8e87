import type { HistoryEntry } from '@pergola/api/routes/quotes';
import { projectStatusTexts, type ProjectContent, type ProjectStatus } from '@pergola/domain/projects';
import { formatMoney, isolateText, type Language, type TextValues } from '@pergola/locale';

import { ACTION_TEXTS, historyTexts } from './history-texts';

/** The details that are shown with any action that has them. */
interface KnownDetails {
  fields?: (keyof ProjectContent)[];
  status?: ProjectStatus;
  amount?: string;
  signerName?: string;
  note?: string;
}

const AUTOSAVED_ACTIONS = ['project.updated', 'quote.updated'];
const MERGE_WINDOW_MS = 30 * 60_000;

function isKnownAction(action: string): action is keyof typeof ACTION_TEXTS {
  return Object.hasOwn(ACTION_TEXTS, action);
}

function getFields(entry: HistoryEntry): (keyof ProjectContent)[] {
  return (entry.details as KnownDetails).fields ?? [];
}

/** Merges one person's run of autosaves into its newest entry. `entries` are newest first. */
export function mergeAutosaves(entries: HistoryEntry[]): HistoryEntry[] {
  const merged: HistoryEntry[] = [];
  for (const entry of entries) {
    const newer = merged.at(-1);
    const isSameRun =
      newer?.action === entry.action &&
      newer.userName === entry.userName &&
      AUTOSAVED_ACTIONS.includes(entry.action) &&
      Date.parse(newer.createdAt) - Date.parse(entry.createdAt) < MERGE_WINDOW_MS;
    if (isSameRun) newer.details = { fields: [...new Set([...getFields(entry), ...getFields(newer)])] };
    else merged.push({ ...entry });
  }
  return merged;
}

export function describeHistoryEntry(entry: HistoryEntry, language: Language, currency: string): string {
  const t = historyTexts[language];
  if (!isKnownAction(entry.action)) return t('unknownAction');

  const { status, amount, signerName, note } = entry.details as KnownDetails;
  const details = [
    ...getFields(entry).map((field) => t(field)),
    status && projectStatusTexts[language](status),
    signerName && isolateText(signerName),
    note && isolateText(note),
    amount && formatMoney(amount, currency),
  ].filter(Boolean);
  const action = t(entry.action, entry.details as TextValues);
  return details.length === 0 ? action : `${action}: ${details.join(', ')}`;
}
