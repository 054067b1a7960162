import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { playHaptic } from '#shared/haptics';
import { useAsyncAction, useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { applyImport, previewImport } from '../importState.js';
import { readImportFile } from '../utils/readImportFile.js';

const START_STEP = { name: 'start' };
const READ_FAILED_MESSAGE = "Couldn't open that file. Save a copy on this phone, then try again.";
const IMPORT_FAILED_MESSAGE =
  "Couldn't save all of it. Free up some storage, then import again to add the rest.";

/**
 * The state of the Import screen. `step.name` is "start", "question", "preview" or "done".
 * `progress` is `{ label, fraction }` while files are read or saved, and null otherwise.
 */
export function useImportFlow() {
  const dispatch = useDispatch();
  const today = useToday();
  const { deleteCacheFile, fileReader } = useServices();
  const [step, setStep] = useState(START_STEP);
  const [progress, setProgress] = useState(null);

  // On failure the current step stays, so the user can retry from it.
  const transition = useAsyncAction(async (getNextStep, failureMessage) => {
    try {
      setStep(await getNextStep());
    } catch (error) {
      throw new Error(failureMessage, { cause: error });
    } finally {
      setProgress(null);
    }
  });

  /** Each source is `{ asset, answers }`. Answers apply to one file, as files can differ in format. */
  async function readSources(sources) {
    const files = [];
    for (const [index, { asset, answers }] of sources.entries()) {
      const onProgress = (fraction) =>
        setProgress({ label: 'Reading…', fraction: (index + fraction) / sources.length });
      onProgress(0);
      const input = { name: asset.name, size: asset.size, readText: () => fileReader.readText(asset) };
      const file = await readImportFile(input, { today, answers, onProgress });
      if (file.question) return { name: 'question', sources, sourceIndex: index, file };
      files.push(file);
    }
    sources.forEach(({ asset }) => deleteCacheFile(asset.uri));

    const plan = await dispatch(previewImport(files));
    // An account that already has some of a backup's records probably has newer settings too.
    const options = { restoresDeleted: false, restoresSettings: plan.duplicateCount === 0 };
    return { name: 'preview', files, plan, options };
  }

  async function pickAndRead() {
    // No type filter: document providers disagree on the MIME type of a CSV file.
    const { canceled, assets } = await getDocumentAsync({ multiple: true });
    return canceled ? step : readSources(assets.map((asset) => ({ asset, answers: {} })));
  }

  function readWithAnswer(value) {
    const answer = { [step.file.question.key]: value };
    const addAnswer = (source) => ({ ...source, answers: { ...source.answers, ...answer } });
    return readSources(
      step.sources.map((source, index) => (index === step.sourceIndex ? addAnswer(source) : source)),
    );
  }

  async function saveSelection(selection) {
    const onProgress = (fraction) => setProgress({ label: 'Importing…', fraction });
    onProgress(0);
    const receipt = await dispatch(applyImport(selection, { onProgress }));
    playHaptic('success');
    return { name: 'done', pastImport: { ...receipt, records: selection.records } };
  }

  return {
    step,
    progress,
    errorMessage: transition.error?.message,
    chooseFiles: () => transition.run(pickAndRead, READ_FAILED_MESSAGE),
    answerQuestion: (value) => transition.run(() => readWithAnswer(value), READ_FAILED_MESSAGE),
    importSelection: (selection) => transition.run(() => saveSelection(selection), IMPORT_FAILED_MESSAGE),
    changeOptions: (changes) => setStep({ ...step, options: { ...step.options, ...changes } }),
    restart: () => setStep(START_STEP),
  };
}
