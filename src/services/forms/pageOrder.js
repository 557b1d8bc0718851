/** Statements that swap a page with the one `step` places away, if there is one. */
export const swapPages = (table, pages, pageId, step) => {
  const at = pages.findIndex(({id}) => id === pageId);
  const [page, other] = [pages[at], pages[at + step]];
  return (
    page &&
    other && [
      table.update(page.id, {index: other.index}),
      table.update(other.id, {index: page.index}),
    ]
  );
};
