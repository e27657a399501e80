// Runs in the web view that prints the PDF. WebKit neither repeats a table's header nor numbers
// pages, so this moves the children of <main> into one <div class="page"> per sheet, on both
// platforms. It is a string because Hermes keeps no source text for functions.
export const PAGINATION_SCRIPT = `
// A sheet holds 960 pixels; the rest absorbs rounding between screen and print layout.
const MAX_PAGE_HEIGHT = 945;
// A lower block moves to the next page whole, and a taller one is split there.
const MIN_SPLIT_HEIGHT = 160;
const MIN_SPLIT_LENGTH = 120;

const main = document.querySelector('main');
const itemTable = main.querySelector('.items');
let page;

function startPage() {
  const isFirst = !page;
  page = main.appendChild(document.createElement('div'));
  page.className = 'page';
  if (!isFirst) {
    page.appendChild(document.querySelector('template').content.cloneNode(true));
  }
}

function isOverflowing() {
  return page.offsetHeight > MAX_PAGE_HEIGHT;
}

function appendBlock(block) {
  if (block.tagName !== 'TR') {
    page.appendChild(block);
    return;
  }
  if (!page.querySelector('.items')) {
    page.appendChild(itemTable.cloneNode(true));
  }
  page.querySelector('.items tbody').appendChild(block);
}

// Keeps as much of the block's text as fits, and returns a block with the remainder.
function splitBlock(block) {
  const text = block.querySelector('.text');
  if (!text || block.offsetHeight < MIN_SPLIT_HEIGHT) {
    return null;
  }
  const words = text.textContent.match(/\\S{1,40} ?|\\s/gu);
  let fittingCount = 0;
  let overflowingCount = words.length;
  while (overflowingCount - fittingCount > 1) {
    const count = Math.floor((fittingCount + overflowingCount) / 2);
    text.textContent = words.slice(0, count).join('');
    if (isOverflowing()) {
      overflowingCount = count;
    } else {
      fittingCount = count;
    }
  }
  text.textContent = words.slice(0, fittingCount).join('');
  if (text.textContent.length < MIN_SPLIT_LENGTH && !isAloneOnPage(block)) {
    text.textContent = words.join('');
    return null;
  }
  const remainder = block.cloneNode(true);
  remainder.querySelector('.text').textContent = words.slice(fittingCount).join('');
  remainder.querySelectorAll('h2, .figure').forEach(element => (element.textContent = ''));
  return remainder;
}

function isAloneOnPage(block) {
  return block.getBoundingClientRect().top - page.getBoundingClientRect().top < MIN_SPLIT_HEIGHT;
}

function placeBlock(block) {
  appendBlock(block);
  if (!isOverflowing()) {
    return;
  }
  const remainder = splitBlock(block);
  if (!remainder && isAloneOnPage(block)) {
    return;
  }
  if (!remainder && block.matches('tr:only-child')) {
    block.closest('table').remove();
  }
  startPage();
  placeBlock(remainder || block);
}

function paginate() {
  const headerCells = Array.from(itemTable.querySelectorAll('th'));
  const columnWidths = headerCells.map(cell => cell.getBoundingClientRect().width);
  headerCells.forEach((cell, index) => (cell.style.width = columnWidths[index] + 'px'));
  const blocks = main.querySelectorAll(':scope > :not(.items), .items tbody tr');
  blocks.forEach(block => block.remove());
  itemTable.remove();

  startPage();
  blocks.forEach(placeBlock);
  main.querySelectorAll('.page-number').forEach((element, index) => {
    element.textContent = 'Page ' + (index + 2) + ' of ' + main.children.length;
  });
}

addEventListener('load', paginate);
`;
