const RECORDS_PER_PAGE = 500;

/** One page of the records written after `cursor`, and the cursor for the next page. */
export async function pullRecords({ refs }, cursor) {
  const page = await refs.records
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(RECORDS_PER_PAGE)
    .get();
  const documents = page.docs.map((snapshot) => snapshot.data());
  return { records: documents.map(({ record }) => record), cursor: documents.at(-1)?.sequence ?? cursor };
}
