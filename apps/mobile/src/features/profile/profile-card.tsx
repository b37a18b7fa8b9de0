import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user-context';
import { ROLE_APPEARANCES } from '../../shared/role-appearance';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/flex';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

export function ProfileCard(): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { name, email, role, certificationNo } = useUser();
  const { label, icon } = ROLE_APPEARANCES[role];
  return (
    <Card accessible>
      <Row gap="lg">
        {!isCompact && (
          <Column aria-hidden style={[styles.avatar, { backgroundColor: colors.accent }]}>
            <Text variant="title" color="onAccent" maxFontSizeMultiplier={1}>
              {getInitials(name)}
            </Text>
          </Column>
        )}
        <Column flex={1}>
          <Text variant="headline">{name}</Text>
          <Text variant="secondary" color="textMuted">
            {email}
          </Text>
          {certificationNo !== null && (
            <Text variant="secondary" color="textMuted">{`Certification ${certificationNo}`}</Text>
          )}
          <Row style={styles.role}>
            <Chip label={label} icon={icon} tone="accent" />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  role: { marginTop: SPACING.sm },
});
