import { documentEndpoints } from '@dishwasher/domain/documents/document-endpoints';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import List from 'lucide-react-native/icons/list';
import { Fragment, type ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../shared/query-view';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup } from '../../ui/list-group';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { useMachineId } from '../machines/use-machine-id';
import { DocumentRow } from './document-row';
import { SoftwareCard } from './software-card';

const SECTIONS = [
  { kind: 'manual', title: 'Manuals', icon: BookOpen },
  { kind: 'parameterList', title: 'Parameter lists', icon: List },
  { kind: 'firmware', title: 'Software notes', icon: Cpu },
] as const;

const SKELETON = (
  <>
    <SkeletonBlock height={150} />
    <SkeletonBlock height={16} width={80} />
    <SkeletonRows rowCount={2} />
    <SkeletonBlock height={16} width={110} />
    <SkeletonRows rowCount={2} />
  </>
);

export function DocumentsScreen(): ReactElement {
  const machineId = useMachineId();
  const query = useApiQuery('documents', documentEndpoints.listDocuments, { params: { machineId } });
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {({ software, items }) => (
        <ScrollContent onRefresh={query.refetch}>
          <SoftwareCard software={software} />
          {SECTIONS.map(({ kind, title, icon }) => {
            const documents = items.filter((document) => document.kind === kind);
            if (documents.length === 0) return null;
            return (
              <Fragment key={kind}>
                <SectionHeader title={title} />
                <ListGroup>
                  {documents.map((document) => (
                    <DocumentRow key={document.id} machineId={machineId} document={document} icon={icon} />
                  ))}
                </ListGroup>
              </Fragment>
            );
          })}
          {items.length === 0 && (
            <EmptyState
              icon={BookOpen}
              title="No documents yet"
              message="Manuals for this model appear here as soon as the manufacturer publishes them."
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
