import { quoteSettingsSchema } from '@pergola/api/routes/quote-schemas';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import {
  createQuoteSettings,
  findLatestQuote,
  getQuoteSettings,
  type Quote,
  type QuoteDefaults,
  type QuoteSettings,
} from '@pergola/domain/quotes';
import { useMutation } from '@tanstack/react-query';
import { deepEqual } from 'fast-equals';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { useServices } from '../../../services';
import { useLanguage, useSchemaForm } from '../../../ui';
import { useSession } from '../../session';
import { useQueuedCalls, useSync } from '../../sync';
import { getQueueOptions } from '../queue-options';

export interface Draft {
  id: string;
  form: UseFormReturn<QuoteSettings>;
  /** The form's last valid values. */
  settings: QuoteSettings;
  isValid: boolean;
  saveError: unknown;
  /** Puts the settings in the outbox now. */
  save(): Promise<void>;
}

const SAVE_DELAY_MS = 500;

/** The project's unnumbered draft. Typed values save through the outbox; only opening the editor saves nothing. */
export function useDraft(projectId: string, quotes: Quote[], defaults: QuoteDefaults): Draft {
  const { company } = useSession();
  const { createId } = useServices();
  const language = useLanguage();
  const sync = useSync();

  function isNumbered(quoteId: string): boolean {
    return quotes.some((quote) => quote.id === quoteId && quote.number !== null);
  }
  const storedDraft = quotes.find((quote) => quote.number === null);
  const queuedDraft = useQueuedCalls(quoteRoutes.saveQuoteDraft)
    .map((call) => call.input.body)
    .filter((body) => body.projectId === projectId && !isNumbered(body.id))
    .at(-1);

  const [id, setId] = useState(() => queuedDraft?.id ?? storedDraft?.id ?? createId());
  if (isNumbered(id)) setId(storedDraft?.id ?? createId());
  else if (storedDraft !== undefined && queuedDraft === undefined && storedDraft.id !== id)
    setId(storedDraft.id);

  const [initialSettings] = useState(() => {
    const source =
      storedDraft ??
      findLatestQuote(quotes) ??
      createQuoteSettings(defaults, company.defaultVatPct, language);
    return getQuoteSettings({ ...source, ...queuedDraft });
  });
  const form = useSchemaForm(quoteSettingsSchema, initialSettings);
  const values = useWatch({ control: form.control }) as QuoteSettings;
  const isValid = quoteSettingsSchema.validate(values, { convert: false }).error === undefined;
  const [settings, setSettings] = useState(initialSettings);
  if (isValid && !deepEqual(values, settings)) setSettings(values);

  const { trigger: validateFields } = form;
  useEffect(() => void validateFields(), [validateFields, values]);

  // The settings that were last loaded or queued. The server writes only the fields that differ from them.
  const baseRef = useRef(initialSettings);
  const save = useMutation({
    scope: { id: `quote-draft-${projectId}` },
    async mutationFn(savedSettings: QuoteSettings) {
      await sync.queueCall(
        quoteRoutes.saveQuoteDraft,
        { body: { id, projectId, ...savedSettings, base: baseRef.current } },
        getQueueOptions({ id, projectId, number: null, replacesQuoteId: null }),
      );
      baseRef.current = savedSettings;
    },
  });

  // Shows another device's changes, once this one has none that are unsaved or unsent.
  const loadedDraftRef = useRef(queuedDraft === undefined ? storedDraft : undefined);
  useEffect(() => {
    if (storedDraft === undefined || storedDraft === loadedDraftRef.current) return;
    if (queuedDraft !== undefined || !deepEqual(form.getValues(), baseRef.current)) return;
    loadedDraftRef.current = storedDraft;
    baseRef.current = getQuoteSettings(storedDraft);
    if (!deepEqual(form.getValues(), baseRef.current)) form.reset(baseRef.current);
  }, [storedDraft, queuedDraft, form]);

  function saveChanges(): void {
    if (save.isPending || !deepEqual(settings, baseRef.current)) save.mutate(settings);
  }
  const scheduleSave = useDebouncedCallback(saveChanges, SAVE_DELAY_MS, { flushOnExit: true });
  useEffect(() => {
    if (settings !== initialSettings) scheduleSave();
  }, [settings, initialSettings, scheduleSave]);

  function saveNow(): Promise<void> {
    scheduleSave.cancel();
    return save.mutateAsync(settings);
  }
  return { id, form, settings, isValid, saveError: save.error, save: saveNow };
}
