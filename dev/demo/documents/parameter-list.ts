import type { Parameter } from '../../simulator/model/messages';
import type { DocumentContent, DocumentSection } from './document-content';

function createGroupSection(group: string, parameters: Parameter[]): DocumentSection {
  const rows = parameters.map(({ code, label, value, unit, min, max, editableBy }) => [
    code,
    label,
    `${value} ${unit}`,
    editableBy === 'service' ? `${min} to ${max} ${unit}` : 'Read-only',
  ]);
  const header = ['Code', 'Parameter', 'Factory setting', 'Range'];
  return { heading: group, table: { columnWidths: [50, '*', 100, 110], header, rows } };
}

export function createParameterList(parameters: Parameter[]): DocumentContent {
  const groups = [...new Set(parameters.map(({ group }) => group))];
  const introduction = {
    heading: 'Before you change a setting',
    paragraph:
      'Only a technician can change parameters. P01 and P02 decide whether cycles pass the hygiene check: ' +
      'after changing either, run one rack and read its lowest temperatures in the HACCP log.',
  };
  const groupSections = groups.map((group) =>
    createGroupSection(
      group,
      parameters.filter((parameter) => parameter.group === group),
    ),
  );
  return { title: 'Parameter list', sections: [introduction, ...groupSections] };
}
