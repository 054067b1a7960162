import { Banner } from '#shared/components';
import { DoneStep } from '../components/DoneStep.jsx';
import { PreviewStep } from '../components/PreviewStep.jsx';
import { ProgressStep } from '../components/ProgressStep.jsx';
import { QuestionStep } from '../components/QuestionStep.jsx';
import { StartStep } from '../components/StartStep.jsx';
import { useImportFlow } from '../hooks/useImportFlow.js';

export function ImportScreen() {
  const { step, progress, errorMessage, chooseFiles, answerQuestion, importSelection, restart } =
    useImportFlow();
  const errorBanner = errorMessage ? <Banner tone="error" message={errorMessage} /> : null;

  if (progress) return <ProgressStep {...progress} />;
  switch (step.name) {
    case 'question':
      return <QuestionStep file={step.file} errorBanner={errorBanner} onAnswer={answerQuestion} />;
    case 'preview':
      return (
        <PreviewStep
          files={step.files}
          plan={step.plan}
          errorBanner={errorBanner}
          onImport={importSelection}
          onChooseFiles={chooseFiles}
        />
      );
    case 'done':
      return <DoneStep pastImport={step.pastImport} onUndone={restart} />;
    default:
      return <StartStep errorBanner={errorBanner} onChooseFiles={chooseFiles} />;
  }
}
