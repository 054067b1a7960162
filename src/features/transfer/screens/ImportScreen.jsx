import { useSelector } from 'react-redux';
import { Banner } from '#shared/components';
import { selectIsLogPartial } from '#shared/state';
import { DoneStep } from '../components/DoneStep.jsx';
import { PreviewStep } from '../components/PreviewStep.jsx';
import { ProgressStep } from '../components/ProgressStep.jsx';
import { QuestionStep } from '../components/QuestionStep.jsx';
import { StartStep } from '../components/StartStep.jsx';
import { useImportFlow } from '../hooks/useImportFlow.js';
import { PartialLogScreen } from './PartialLogScreen.jsx';

export function ImportScreen() {
  const { step, progress, errorMessage, ...actions } = useImportFlow();
  const isLogPartial = useSelector(selectIsLogPartial);
  const errorBanner = errorMessage ? <Banner tone="error" message={errorMessage} /> : null;

  if (isLogPartial) return <PartialLogScreen title="Import" />;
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
