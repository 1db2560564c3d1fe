import type { PageSection } from '@/lib/print/page';

const MAX_FONT_SIZE_PT = 12;

/** The number of table rows that fill an A4 page, multiplied by their font size in points. */
const PAGE_CAPACITY = 450;

const HEADER_AND_FOOTER_ROWS = 5;
const SECTION_HEADING_ROWS = 2;

/** A full-width item is a sentence with its source, which usually wraps. */
const ROWS_PER_FULL_WIDTH_ITEM = 1.7;

function estimateRowCount(sections: PageSection[]): number {
  return sections.reduce((total, { isHalfWidth, text, figures = [], items = [] }) => {
    const textCount = items.length + (text ? 1 : 0);
    return (
      total + SECTION_HEADING_ROWS + figures.length + textCount * (isHalfWidth ? 1 : ROWS_PER_FULL_WIDTH_ITEM)
    );
  }, 0);
}

/** Estimates the largest type, in points, at which `sections` fit one page. Print views run no scripts. */
export function selectOnePageFontSize(sections: PageSection[]): number {
  const halfWidth = sections.filter(({ isHalfWidth }) => isHalfWidth);
  const fullWidth = sections.filter(({ isHalfWidth }) => !isHalfWidth);
  const tallerColumnBySplit = halfWidth.map((_, index) =>
    Math.max(estimateRowCount(halfWidth.slice(0, index)), estimateRowCount(halfWidth.slice(index))),
  );
  const rowCount = HEADER_AND_FOOTER_ROWS + estimateRowCount(fullWidth) + Math.min(...tallerColumnBySplit);
  return Math.min(MAX_FONT_SIZE_PT, PAGE_CAPACITY / rowCount);
}
