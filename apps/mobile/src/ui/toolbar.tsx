import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './flex';
import { SPACING } from './tokens';

/** Controls above a screen's data. They stay usable while the data loads or fails to load. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" style={styles.toolbar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
