import { s, type Infer } from '@pergola/api';
import { companyProfileFields } from '@pergola/api/routes/auth';
import type { Company } from '@pergola/domain/accounts';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useRecordForm } from '../requests/use-record-form';

const profileSchema = s.object(companyProfileFields);
export type ProfileValues = Infer<typeof profileSchema>;

export function getProfile({ id, logoUrl, ...profile }: Company): ProfileValues {
  return profile;
}

export function useProfileForm(company: Company): UseFormReturn<ProfileValues> {
  const storedValues = useMemo(() => getProfile(company), [company]);
  return useRecordForm(profileSchema, storedValues);
}
