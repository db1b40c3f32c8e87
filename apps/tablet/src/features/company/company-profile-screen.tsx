import { companyRoutes } from '@pergola/api/routes/company';
import type { Edit } from '@pergola/domain/edits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../navigation';
import { FormField, Panel, Row, useTexts } from '../../ui';
import { createEdit } from '../requests/create-edit';
import { EditConflictDialog } from '../requests/edit-conflict-dialog';
import { markFormSaved } from '../requests/mark-form-saved';
import { SaveBar } from '../requests/save-bar';
import { useSession } from '../session';
import { companyTexts } from './company-texts';
import { LogoPicker } from './logo-picker';
import { getProfile, useProfileForm, type ProfileValues } from './profile-form';
import { RegionFields } from './region-fields';

export function CompanyProfileScreen(): ReactNode {
  const t = useTexts(companyTexts);
  const { api, company, refreshAccount } = useSession();
  const form = useProfileForm(company);
  const { control, handleSubmit } = form;
  const { isDirty, defaultValues = {} } = form.formState;

  // The quote counter moves as the team works.
  useEffect(() => void refreshAccount(), [refreshAccount]);
  const request = useMutation({
    mutationFn: (body: Edit<ProfileValues>) => api.call(companyRoutes.updateCompany, { body }),
    onSettled: refreshAccount,
  });

  function saveValues(values: ProfileValues, { overwrite = false } = {}): void {
    request.mutate(createEdit(values, defaultValues, overwrite), {
      onSuccess: (savedCompany) => markFormSaved(form, values, getProfile(savedCompany)),
    });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      hasUnsavedChanges={isDirty}
      submitsOnEnter
      footer={
        <SaveBar
          request={request}
          hasUnsavedChanges={isDirty}
          onSave={handleSubmit((values) => saveValues(values))}
        />
      }
    >
      <Panel title={t('letterhead')}>
        <LogoPicker />
        <FormField control={control} name="name" label={t('name')} autoComplete="organization" />
        <Row align="flex-start">
          <FormField
            control={control}
            name="dealerNumber"
            label={t('dealerNumber')}
            keyboardType="numbers-and-punctuation"
            isLtr
            grow
          />
          <FormField control={control} name="phone" label={t('phone')} inputMode="tel" isLtr grow />
        </Row>
        <FormField control={control} name="address" label={t('address')} />
      </Panel>
      <Panel title={t('pricing')}>
        <Row align="flex-start">
          <FormField
            control={control}
            name="defaultVatPct"
            kind="decimal"
            label={t('defaultVat')}
            unit="%"
            grow
          />
          <FormField
            control={control}
            name="nextQuoteNo"
            kind="integer"
            label={t('nextQuoteNo')}
            hint={t('nextQuoteNoHint')}
            grow
          />
        </Row>
        <RegionFields control={control} />
      </Panel>
      <EditConflictDialog
        request={request}
        onReload={form.reset}
        onOverwrite={handleSubmit((values) => saveValues(values, { overwrite: true }))}
      />
    </Screen>
  );
}
