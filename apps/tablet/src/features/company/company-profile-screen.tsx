import type { Infer } from '@pergola/api';
import { companyRoutes } from '@pergola/api/routes/company';
import type { Company } from '@pergola/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../navigation';
import { FormField, Panel, Row, useSchemaForm, useTexts } from '../../ui';
import { markFormSaved } from '../requests/mark-form-saved';
import { pickChangedFields } from '../requests/pick-changed-fields';
import { SaveBar } from '../requests/save-bar';
import { useSession } from '../session';
import { companyTexts } from './company-texts';
import { LogoPicker } from './logo-picker';
import { RegionFields } from './region-fields';

type ProfileValues = Infer<typeof companyRoutes.updateCompany.body>;

function getProfile({ id, logoUrl, ...profile }: Company): Omit<Company, 'id' | 'logoUrl'> {
  return profile;
}

export function CompanyProfileScreen(): ReactNode {
  const t = useTexts(companyTexts);
  const { api, company, refreshAccount } = useSession();
  const form = useSchemaForm(companyRoutes.updateCompany.body, getProfile(company));
  const { control, handleSubmit, reset } = form;
  const { isDirty, defaultValues = {} } = form.formState;

  // The quote counter moves as the team works, so untouched fields follow the server and are never sent.
  useEffect(() => void refreshAccount(), [refreshAccount]);
  useEffect(() => reset(getProfile(company), { keepDirtyValues: true, keepDirty: true }), [company, reset]);
  const request = useMutation({
    mutationFn: (values: ProfileValues) =>
      api.call(companyRoutes.updateCompany, { body: pickChangedFields(values, defaultValues) }),
    onSuccess(savedCompany, submittedValues) {
      markFormSaved(form, submittedValues, getProfile(savedCompany));
      return refreshAccount();
    },
  });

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
          onSave={handleSubmit((values) => request.mutate(values))}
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
    </Screen>
  );
}
