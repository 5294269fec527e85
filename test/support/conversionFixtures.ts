import { buffer } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import { PDFDocument, rgb } from 'pdf-lib';
import { ZipFile } from 'yazl';

export type ArchiveFiles = Record<string, string | Buffer>;

export function createZip(files: ArchiveFiles): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zipFile.addBuffer(Buffer.from(content), name, { mtime: new Date(2020, 0, 1) });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

/** A 16:9 PDF with one page for each title. */
export async function createPdfDeck(titles: string[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (const title of titles) {
    const page = document.addPage([960, 540]);
    page.drawRectangle({ x: 0, y: 0, width: 960, height: 60, color: rgb(0, 0.2, 0.8) });
    page.drawText(title, { x: 60, y: 400, size: 48 });
  }
  return Buffer.from(await document.save({ addDefaultPage: false }));
}

export interface PptxRelationship {
  id: string;
  type: string;
  target: string;
  isExternal?: boolean;
}

export interface PptxSlide {
  text: string;
  notes?: string;
  isHidden?: boolean;
  fontFamily?: string;
  /** XML to add to the shape tree. */
  shapes?: string;
  /** XML for the slide's p:timing element. */
  timing?: string;
  relationships?: PptxRelationship[];
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const NAMESPACES =
  `xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONSHIPS}" ` +
  `xmlns:p="${SCHEMAS}/presentationml/2006/main"`;
const SLIDE_SIZE = 'cx="12192000" cy="6858000"';
const FULL_SLIDE_FRAME = `<p:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${SLIDE_SIZE}/></a:xfrm>
  <a:prstGeom prst="rect"><a:avLst/></a:prstGeom></p:spPr>`;

function createRelationships(relationships: PptxRelationship[]): string {
  const elements = relationships.map(
    ({ id, type, target, isExternal }) =>
      `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${escapeHtml(target)}"` +
      `${isExternal ? ' TargetMode="External"' : ''}/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function createTextShape(text: string, fontFamily = 'Calibri', placeholder = ''): string {
  const paragraphs = text.split('\n').map(
    (line) => `<a:p><a:r><a:rPr sz="4000"><a:latin typeface="${fontFamily}"/></a:rPr>
      <a:t>${escapeHtml(line)}</a:t></a:r></a:p>`,
  );
  return `<p:sp><p:nvSpPr><p:cNvPr id="2" name="Text"/><p:cNvSpPr/><p:nvPr>${placeholder}</p:nvPr></p:nvSpPr>
    ${FULL_SLIDE_FRAME}<p:txBody><a:bodyPr wrap="square"/>${paragraphs.join('')}</p:txBody></p:sp>`;
}

/** A picture that fills the slide. blipAttribute is `r:embed="id"` or `r:link="id"`. */
export function createPictureShape(blipAttribute: string, mediaElement = ''): string {
  return `<p:pic><p:nvPicPr><p:cNvPr id="3" name="Picture"/><p:cNvPicPr/><p:nvPr>${mediaElement}</p:nvPr></p:nvPicPr>
    <p:blipFill><a:blip ${blipAttribute}/><a:stretch><a:fillRect/></a:stretch></p:blipFill>${FULL_SLIDE_FRAME}</p:pic>`;
}

function createShapeTree(shapes: string): string {
  return `<p:cSld><p:spTree><p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>
    <p:grpSpPr/>${shapes}</p:spTree></p:cSld>`;
}

function createSlideParts(slide: PptxSlide, name: string): ArchiveFiles {
  const shapes = createTextShape(slide.text, slide.fontFamily) + (slide.shapes ?? '');
  const notesShapes =
    createTextShape(slide.notes ?? '', undefined, '<p:ph type="body" idx="1"/>') +
    createTextShape('7', undefined, '<p:ph type="sldNum" idx="5"/>');
  return {
    [`ppt/slides/${name}`]: `<p:sld ${NAMESPACES} show="${slide.isHidden ? 0 : 1}">
      ${createShapeTree(shapes)}${slide.timing ?? ''}</p:sld>`,
    [`ppt/slides/_rels/${name}.rels`]: createRelationships([
      { id: 'layout', type: 'slideLayout', target: '../slideLayouts/slideLayout1.xml' },
      { id: 'notes', type: 'notesSlide', target: `../notesSlides/${name}` },
      ...(slide.relationships ?? []),
    ]),
    [`ppt/notesSlides/${name}`]: `<p:notes ${NAMESPACES}>${createShapeTree(notesShapes)}</p:notes>`,
  };
}

/** The parts of a 16:9 PPTX. Slide parts are numbered in reverse, as after reordering. */
export function createPptxFiles(slides: PptxSlide[]): ArchiveFiles {
  const getName = (index: number) => `slide${slides.length - index}.xml`;
  const slideIds = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="slide${index}"/>`);
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/ppt/presentation.xml"
        ContentType="application/vnd.openxmlformats-officedocument.presentationml.presentation.main+xml"/></Types>`,
    '_rels/.rels': createRelationships([
      { id: 'main', type: 'officeDocument', target: 'ppt/presentation.xml' },
    ]),
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}>
      <p:sldMasterIdLst><p:sldMasterId id="2147483648" r:id="master"/></p:sldMasterIdLst>
      <p:sldIdLst>${slideIds.join('')}</p:sldIdLst>
      <p:sldSz ${SLIDE_SIZE}/><p:notesSz cx="6858000" cy="9144000"/></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': createRelationships([
      { id: 'master', type: 'slideMaster', target: 'slideMasters/slideMaster1.xml' },
      ...slides.map((_, index) => ({
        id: `slide${index}`,
        type: 'slide',
        target: `slides/${getName(index)}`,
      })),
    ]),
    'ppt/slideMasters/slideMaster1.xml': `<p:sldMaster ${NAMESPACES}>${createShapeTree('')}
      <p:sldLayoutIdLst><p:sldLayoutId id="2147483649" r:id="layout"/></p:sldLayoutIdLst></p:sldMaster>`,
    'ppt/slideMasters/_rels/slideMaster1.xml.rels': createRelationships([
      { id: 'layout', type: 'slideLayout', target: '../slideLayouts/slideLayout1.xml' },
    ]),
    'ppt/slideLayouts/slideLayout1.xml': `<p:sldLayout ${NAMESPACES}>${createShapeTree('')}</p:sldLayout>`,
    'ppt/slideLayouts/_rels/slideLayout1.xml.rels': createRelationships([
      { id: 'master', type: 'slideMaster', target: '../slideMasters/slideMaster1.xml' },
    ]),
    ...Object.assign({}, ...slides.map((slide, index) => createSlideParts(slide, getName(index)))),
  };
}

export function createPptxDeck(
  slides: PptxSlide[],
  otherFiles: ArchiveFiles = {},
): Promise<Buffer> {
  return createZip({ ...createPptxFiles(slides), ...otherFiles });
}
