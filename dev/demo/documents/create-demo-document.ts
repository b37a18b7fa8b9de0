import type { DocumentKind } from '@dishwasher/domain/documents/document-schemas';
import type { DemoModel } from '../../control/control-schemas';
import { createMachineState } from '../../simulator/model/machine-state';
import { createConfiguration } from '../../simulator/model/reports';
import { readModelCatalog } from '../read-model-catalog';
import { createFirmwareNotes } from './firmware-notes';
import { createOperatingManual } from './operating-manual';
import { createParameterList } from './parameter-list';
import { renderPdf } from './render-pdf';

/** The tables come from the simulator's factory settings, so a document agrees with its machine. */
export async function createDemoDocument(document: {
  model: DemoModel;
  kind: DocumentKind;
  version: string;
}): Promise<{ title: string; pdf: Buffer }> {
  const catalog = readModelCatalog(document.model);
  const { programs, parameters } = createConfiguration(createMachineState('', document.model));
  const content = {
    manual: createOperatingManual(catalog, programs),
    parameterList: createParameterList(parameters),
    firmware: createFirmwareNotes(document.version),
  }[document.kind];
  return {
    title: content.title,
    pdf: await renderPdf(content, `${catalog.name} · Version ${document.version}`),
  };
}
