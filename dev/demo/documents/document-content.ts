export interface DocumentTable {
  /** In points. `*` takes the remaining width. */
  columnWidths: (number | '*')[];
  header: string[];
  rows: string[][];
}

export interface DocumentSection {
  heading: string;
  paragraph?: string;
  steps?: string[];
  table?: DocumentTable;
}

export interface DocumentContent {
  title: string;
  sections: DocumentSection[];
}
