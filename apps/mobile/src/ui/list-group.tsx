import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { CARD_SHADOW, RADIUS, SPACING } from './tokens';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a group. A virtualized list renders these directly. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

/** A card of rows with separators. Each direct child is one row and must render something. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { height: 1, marginHorizontal: SPACING.lg },
});
