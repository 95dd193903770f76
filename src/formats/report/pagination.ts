import { Markup } from './html';

/**
 * WebKit, which makes the PDFs on iOS, neither repeats a table's header nor keeps a row whole, but it obeys a forced
 * break. So a report measures itself as it loads, and forces every break. It works on the children of `body`: a table
 * is divided between rows, an `h2` stays with what follows it, and anything else stays whole if a page can hold it.
 *
 * The script is text because Hermes keeps no source for a function.
 */
const SCRIPT = `height => {
  const box = part => part.getBoundingClientRect();
  const tableOf = part => part.closest('table');
  const headerOf = part => (tableOf(part) ? box(tableOf(part).tHead).height : 0);
  const parts = () => Array.from(document.querySelectorAll('body > :not(table):not(script), body > table > tbody > tr'));

  // The text of a cell that lies below the limit, from the start of a line.
  function below(cell, limit) {
    const range = document.createRange();
    const texts = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode()); ) {
      const passes = length => {
        range.setStart(text, 0);
        range.setEnd(text, length);
        return box(range).bottom > limit;
      };
      if (!passes(text.length)) continue;
      let fits = 0;
      for (let step = 1 << 20; step; step >>= 1) if (fits + step < text.length && !passes(fits + step)) fits += step;
      range.setStart(text, fits);
      range.setEnd(cell, cell.childNodes.length);
      return range.extractContents();
    }
    return '';
  }

  // A row that no page could hold, such as one with a very long note, goes on in further rows.
  const tallest = height * 0.85;
  for (let row of parts().filter(part => tableOf(part) && box(part).height > tallest)) {
    while (box(row).height > tallest) {
      const limit = box(row).top + tallest * 0.95;
      const rest = row.cloneNode();
      for (const cell of Array.from(row.cells)) rest.appendChild(cell.cloneNode()).append(below(cell, limit));
      if (!rest.textContent.trim()) break;
      row.after(rest);
      row = rest;
    }
  }

  const firsts = [];
  let pageTop = box(document.body).top;
  let heading = null;
  parts().forEach((part, index) => {
    if (part.matches('h2')) return void (heading = heading || part);
    if (index > 0 && box(part).bottom - pageTop > height) {
      const first = heading || part;
      firsts.push(first);
      pageTop = box(first).top - headerOf(first) - parseFloat(getComputedStyle(first).marginTop);
    }
    heading = null;
  });

  // From the end, so that each row is moved once.
  for (const first of firsts.reverse()) {
    const table = tableOf(first);
    let opener = table || first;
    if (table && first.previousElementSibling) {
      opener = table.cloneNode();
      opener.append(table.tHead.cloneNode(true));
      opener.createTBody().append(...Array.from(table.tBodies[0].rows).slice(first.sectionRowIndex));
      table.after(opener);
    }
    opener.style.pageBreakBefore = 'always';
  }
}`;

const PIXELS_PER_MM = 96 / 25.4;

/** It goes last in `body`, whose width must be fixed, so that lines break on paper where they did when measured. */
export function pagination(heightMm: number): Markup {
  return new Markup(`<script>(${SCRIPT})(${Math.floor(heightMm * PIXELS_PER_MM)})</script>`);
}
