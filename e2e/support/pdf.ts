import { writeFileSync } from 'node:fs';

const IMAGE_SIDE_PX = 1020;

/** Writes a PDF whose every page is an uncompressed grey image of just under 1 MB. */
export function writeLargePdf(path: string, pageCount: number) {
  const pixels = 'x'.repeat(IMAGE_SIDE_PX ** 2);
  const drawing = '595 0 0 842 0 0 cm /Image Do';
  const pageIds = Array.from(
    { length: pageCount },
    (_, index) => 4 + 2 * index,
  );
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageIds.map(id => `${id} 0 R`).join(' ')}] >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ...pageIds.flatMap(id => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 3 0 R /Resources << /XObject << /Image ${id + 1} 0 R >> >> >>`,
      `<< /Subtype /Image /Width ${IMAGE_SIDE_PX} /Height ${IMAGE_SIDE_PX} /ColorSpace /DeviceGray /BitsPerComponent 8 /Length ${pixels.length} >>\nstream\n${pixels}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  writeFileSync(path, body + crossReferences + trailer);
}
