import {parseRows, ROWS_PER_PAGE} from './rowText';

/** Nested in the file, `records`, a table and its `rows`. */
const ROW_DEPTH = 5;

/** The offsets of consecutive rows in a JSON text. */
export type PageRange = [startOffset: number, endOffset: number];

/** Returns the rows in `range` of `json`. */
export function parsePage(json: string, range: PageRange): unknown[][] {
  return parseRows(json.slice(...range));
}

/** Only matches brackets, so the ranges of an invalid `json` are arbitrary. */
function findPageRanges(json: string): PageRange[] {
  // A string is one token, so that the brackets in it do not count.
  const tokenPattern = /"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{}]/g;
  const ranges: PageRange[] = [];
  let depth = 0;
  let fieldName = '';
  let isInRowList = false;
  let startOffset = 0;
  let pageRowCount = 0;
  for (const {0: token, index} of json.matchAll(tokenPattern)) {
    if (token === '[' || token === '{') {
      depth += 1;
      if (depth === ROW_DEPTH - 1) {
        isInRowList = token === '[' && fieldName === 'records';
        pageRowCount = 0;
      } else if (depth === ROW_DEPTH && pageRowCount === 0) {
        startOffset = index;
      }
    } else if (token === ']' || token === '}') {
      if (depth === ROW_DEPTH && isInRowList) {
        // Each further row of a page extends its range.
        if (pageRowCount > 0) {
          ranges.pop();
        }
        ranges.push([startOffset, index + 1]);
        pageRowCount = (pageRowCount + 1) % ROWS_PER_PAGE;
      }
      depth -= 1;
    } else if (depth === 1) {
      fieldName = JSON.parse(token);
    }
  }
  return ranges;
}

/**
 * Parses a backup's `json` with each page of rows replaced by its `PageRange`,
 * or by null if it holds a value that is no array. The parsed rows of a whole
 * file would take several times its size. Throws a `SyntaxError` for invalid JSON.
 */
export function parseOutline(json: string): unknown {
  let outline = '';
  let offset = 0;
  for (const range of findPageRanges(json)) {
    const isValid = parsePage(json, range).every(Array.isArray);
    outline += json.slice(offset, range[0]);
    outline += JSON.stringify(isValid ? range : null);
    offset = range[1];
  }
  return JSON.parse(outline + json.slice(offset));
}
