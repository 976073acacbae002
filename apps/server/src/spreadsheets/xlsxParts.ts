const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const XLSX_TYPE = `${TYPE_PREFIX}.sheet`;

/** Indexes into the cellXfs of STYLES. */
export const STYLE_INDEXES = {
  text: 0,
  number: 0,
  header: 1,
  date: 2,
  amount: 3,
};

// The third decimal place of an amount shows only for a GST half that has one.
const STYLES = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="dd-mmm-yyyy"/>
    <numFmt numFmtId="165" formatCode="#,##0.00#"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="4">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

type Part = [type: string, path: string];

function formatRelationships(parts: Part[]): string {
  const elements = parts.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns every part of a workbook but its worksheets, by path. */
export function formatPackageParts(
  sheetNames: string[],
): Record<string, string> {
  const workbookParts: Part[] = [
    ...sheetNames.map((_name, index): Part => [
      'worksheet',
      `worksheets/sheet${index + 1}.xml`,
    ]),
    ['styles', 'styles.xml'],
  ];
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const overrides = workbookParts.map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${TYPE_PREFIX}.${type}+xml"/>`,
  );
  return {
    'xl/styles.xml': STYLES,
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets>${sheets.join('')}</sheets>
    </workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships(workbookParts),
    '_rels/.rels': formatRelationships([['officeDocument', 'xl/workbook.xml']]),
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${XLSX_TYPE}.main+xml"/>
      ${overrides.join('')}
    </Types>`,
  };
}
