import { PROFILE_ROLES, type ProfileRole } from '@pergola/engine';
import { commonTexts, roleTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField, FormSelect, Row, Text, useLanguage } from '../../../ui';
import { SIGNED_NUMBER_KEYBOARD } from '../signed-number-keyboard';
import type { SeriesForm } from './series-form';
import { seriesTexts } from './texts';
import type { ItemOptions } from './use-item-options';

const SHEET_ROLES: ProfileRole[] = ['sheet', 'infill', 'flashing', 'zip-screen'];

export function ProfileFields({ form, options }: { form: SeriesForm; options: ItemOptions }): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('allowanceHint')}
      </Text>
      {PROFILE_ROLES.map((role) => (
        <Row key={role} align="flex-start">
          <FormSelect
            control={form.control}
            name={`profiles.${role}`}
            label={roleTerms[language](role)}
            options={[
              { value: null, label: t('notOffered') },
              ...(SHEET_ROLES.includes(role) ? options.sheets : options.profiles),
            ]}
            grow
          />
          <View style={styles.allowance}>
            <FormField
              {...SIGNED_NUMBER_KEYBOARD}
              control={form.control}
              name={`cutAllowancesMm.${role}`}
              kind="integer"
              label={t('allowance')}
              aria-label={`${roleTerms[language](role)}: ${t('allowance')}`}
              unit={commonTexts[language]('mm')}
            />
          </View>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ allowance: { width: '30%' } });
