import type { Endpoint } from '../api/endpoint';
import { idSchema, machineParamsSchema } from '../api/field-schemas';
import { documentListSchema } from './document-schemas';

export const documentEndpoints = {
  listDocuments: {
    method: 'GET',
    path: '/machines/:machineId/documents',
    summary: 'List the model’s documents and software versions',
    access: 'machineMember',
    params: machineParamsSchema,
    response: documentListSchema,
  },
  downloadDocument: {
    method: 'GET',
    path: '/machines/:machineId/documents/:documentId/file',
    summary: 'Download a document',
    access: 'machineMember',
    params: machineParamsSchema.extend({ documentId: idSchema }),
    contentType: 'application/pdf',
  },
} as const satisfies Record<string, Endpoint>;
