import { PERMISSIONS_BY_AREA, type Permission, type PermissionArea } from '@pergola/domain/permissions';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, Row, SPACING, useTexts } from '../../ui';
import { permissionTexts } from './permission-texts';

const AREAS = Object.keys(PERMISSIONS_BY_AREA) as PermissionArea[];

/** A panel for each of the six areas, in as many columns as fit. */
export function PermissionGrid({
  children: renderPermission,
}: {
  children: (permission: Permission, label: string) => ReactNode;
}): ReactNode {
  const t = useTexts(permissionTexts);
  return (
    <Row gap="lg" align="flex-start" wrap>
      {AREAS.map((area) => (
        <View key={area} style={styles.area}>
          <Panel title={t(area)}>
            <View style={styles.permissions}>
              {PERMISSIONS_BY_AREA[area].map((permission) => (
                <Fragment key={permission}>{renderPermission(permission, t(permission))}</Fragment>
              ))}
            </View>
          </Panel>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
  permissions: { gap: SPACING.xs, marginVertical: -SPACING.sm },
});
