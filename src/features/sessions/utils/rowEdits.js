const IDENTIFYING_FIELDS = ['workSec', 'workM', 'splitSec', 'rateSpm'];

/**
 * Applies the user's changes, from `previousRows` to `editedRows`, to the same rows in `nextRows`.
 * A scanned page can precede the rows already shown, so an edit cannot simply keep its index.
 * `draftIndex` links an edited row to its original; a row added by hand has none and is replaced.
 */
export function applyRowEdits({ previousRows, editedRows, nextRows }) {
  const offset = findRowOffset(previousRows, nextRows);
  return nextRows.map((row, nextIndex) => {
    const index = nextIndex - offset;
    const editedRow = editedRows.find(({ draftIndex }) => draftIndex === index);
    const edits = Object.entries(editedRow ?? {}).filter(
      ([field, value]) => value !== previousRows[index][field],
    );
    return { ...row, ...Object.fromEntries(edits) };
  });
}

function findRowOffset(previousRows, nextRows) {
  const matchCounts = nextRows.map(
    (_, offset) =>
      previousRows.flatMap((row, index) =>
        IDENTIFYING_FIELDS.filter((field) => row[field] === nextRows[offset + index]?.[field]),
      ).length,
  );
  return matchCounts.indexOf(Math.max(...matchCounts));
}
