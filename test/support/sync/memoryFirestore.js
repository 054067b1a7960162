import { createTaskQueue } from '../../../src/sync/taskQueue.js';

const OPERATORS = { '==': (field, value) => field === value, '>': (field, value) => field > value };

/**
 * The part of the Admin SDK's Firestore client that the account and sync functions use.
 * `operationCounts` counts document reads and writes as Firestore bills them.
 */
export function createMemoryFirestore() {
  const documentsByCollection = new Map();
  const operationCounts = { reads: 0, writes: 0 };
  const enqueueTransaction = createTaskQueue();

  function getDocuments(collectionPath) {
    if (!documentsByCollection.has(collectionPath)) documentsByCollection.set(collectionPath, new Map());
    return documentsByCollection.get(collectionPath);
  }

  function createDocumentRef(collectionPath, id) {
    const path = `${collectionPath}/${id}`;
    async function get() {
      operationCounts.reads += 1;
      const data = getDocuments(collectionPath).get(id);
      return { id, exists: data !== undefined, data: () => data };
    }
    async function set(data) {
      operationCounts.writes += 1;
      getDocuments(collectionPath).set(id, data);
    }
    return {
      path,
      get,
      set,
      update: (changes) => set({ ...getDocuments(collectionPath).get(id), ...changes }),
      delete: async () => getDocuments(collectionPath).delete(id),
      collection: (name) => createCollectionRef(`${path}/${name}`),
    };
  }

  /** `selectEntries` maps the collection's `[id, data]` entries to those of the result. */
  function createCollectionRef(path, selectEntries = (entries) => entries) {
    const addStep = (step) => createCollectionRef(path, (entries) => step(selectEntries(entries)));
    return {
      doc: (id) => createDocumentRef(path, id),
      where: (field, operator, value) =>
        addStep((entries) => entries.filter(([, data]) => OPERATORS[operator](data[field], value))),
      orderBy: (field) =>
        addStep((entries) => entries.sort(([, first], [, second]) => first[field] - second[field])),
      limit: (maxCount) => addStep((entries) => entries.slice(0, maxCount)),
      async get() {
        const entries = selectEntries([...getDocuments(path)]);
        return { docs: await Promise.all(entries.map(([id]) => createDocumentRef(path, id).get())) };
      },
    };
  }

  async function runTransaction(update) {
    const writes = [];
    const result = await update({
      getAll: (...refs) => Promise.all(refs.map((ref) => ref.get())),
      set: (ref, data) => writes.push(() => ref.set(data)),
      update: (ref, changes) => writes.push(() => ref.update(changes)),
    });
    await Promise.all(writes.map((write) => write()));
    return result;
  }

  async function recursiveDelete(ref) {
    for (const path of documentsByCollection.keys()) {
      if (path.startsWith(`${ref.path}/`)) documentsByCollection.delete(path);
    }
    await ref.delete();
  }

  return {
    collection: createCollectionRef,
    runTransaction: (update) => enqueueTransaction(() => runTransaction(update)),
    recursiveDelete,
    operationCounts,
  };
}
