import { Banner } from '#shared/components';
import { DoneStep } from '../components/DoneStep.jsx';
import { PreviewStep } from '../components/PreviewStep.jsx';
import { ProgressStep } from '../components/ProgressStep.jsx';
import { QuestionStep } from '../components/QuestionStep.jsx';
import { StartStep } from '../components/StartStep.jsx';
import { useImportFlow } from '../hooks/useImportFlow.js';

export function ImportScreen() {
  const { step, progress, errorMessage, ...actions } = useImportFlow();
  const errorBanner = errorMessage ? <Banner tone="error" message={errorMessage} /> : null;

  if (progress) return <ProgressStep {...progress} />;
  switch (step.name) {
    case 'question':
      return <QuestionStep file={step.file} errorBanner={errorBanner} onAnswer={actions.answerQuestion} />;
    case 'preview':
      return (
        <PreviewStep
          step={step}
          errorBanner={errorBanner}
          onChangeOptions={actions.changeOptions}
          onImport={actions.importSelection}
          onChooseFiles={actions.chooseFiles}
        />
      );
    case 'done':
      return <DoneStep pastImport={step.pastImport} onUndone={actions.restart} />;
    default:
      return <StartStep errorBanner={errorBanner} onChooseFiles={actions.chooseFiles} />;
  }
}
