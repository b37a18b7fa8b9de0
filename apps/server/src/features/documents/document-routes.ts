import { documentEndpoints } from '@dishwasher/domain/documents/document-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { listDocuments, openDocument } from './document-queries';

export const documentRoutes: Route[] = [
  defineRoute(documentEndpoints.listDocuments, ({ database }, { machine }) =>
    listDocuments(database, machine),
  ),
  defineRoute(documentEndpoints.downloadDocument, (dependencies, { machine, params }) =>
    openDocument(dependencies, machine, params.documentId),
  ),
];
