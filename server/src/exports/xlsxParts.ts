import type { ZipEntry } from './zip';

const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SPREADSHEET_NAMESPACE = `${SCHEMA_ROOT}/spreadsheetml/2006/main`;
export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

/** The index of the bold, wrapping entry in `cellXfs`. */
export const HEADER_STYLE_INDEX = 1;

const CONTENT_TYPES = `<Types xmlns="${SCHEMA_ROOT}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
  <Override PartName="/${WORKSHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
</Types>`;

const STYLES = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <fonts>
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills>
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders><border/></borders>
  <cellStyleXfs><xf/></cellStyleXfs>
  <cellXfs>
    <xf fontId="0"/>
    <xf fontId="1" applyFont="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
  </cellXfs>
</styleSheet>`;

/** The type of each relationship also serves as its id. */
function renderRelationships(targetByType: Record<string, string>): string {
  const elements = Object.entries(targetByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_ROOT}/package/2006/relationships">
    ${elements.join('')}
  </Relationships>`;
}

/** Returns the parts of a workbook with one worksheet, except for that worksheet. */
export function listWorkbookParts(sheetName: string): ZipEntry[] {
  const workbook = `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets><sheet name="${sheetName}" sheetId="1" r:id="worksheet"/></sheets>
  </workbook>`;

  return [
    { name: '[Content_Types].xml', content: CONTENT_TYPES },
    { name: '_rels/.rels', content: renderRelationships({ officeDocument: 'xl/workbook.xml' }) },
    { name: 'xl/workbook.xml', content: workbook },
    {
      name: 'xl/_rels/workbook.xml.rels',
      content: renderRelationships({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
    },
    { name: 'xl/styles.xml', content: STYLES },
  ];
}
