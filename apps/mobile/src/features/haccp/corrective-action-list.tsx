import type { CorrectiveAction } from '@dishwasher/domain/haccp/cycle-schemas';
import { CORRECTIVE_ACTION_LABELS } from '@dishwasher/domain/haccp/haccp-labels';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { formatAuthorAndTime } from '../../format/authors';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function CorrectiveActionList({ actions }: { actions: CorrectiveAction[] }): ReactElement {
  return (
    <ListGroup>
      {actions.map(({ id, action, note, authorName, createdAt }) => (
        <Row key={id} accessible gap="md" align="flex-start" style={{ padding: SPACING.lg }}>
          <IconTile icon={ClipboardCheck} tone="success" />
          <Column flex={1}>
            <Text weight="semibold">{CORRECTIVE_ACTION_LABELS[action]}</Text>
            {note !== '' && <Text variant="secondary">{note}</Text>}
            <Text variant="secondary" color="textMuted">
              {formatAuthorAndTime(authorName, createdAt)}
            </Text>
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}
