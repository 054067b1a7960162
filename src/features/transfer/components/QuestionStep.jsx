import { AppText, Button, EmptyState, StackScreen } from '#shared/components';
import { layout } from '#shared/theme';

export function QuestionStep({ file, errorBanner, onAnswer }) {
  const { title, text, options } = file.question;
  return (
    <StackScreen title="Import">
      {errorBanner}
      <EmptyState icon="info" title={title} message={text}>
        {options.map(({ value, label, detail }) => (
          <Button
            key={value}
            label={label}
            detail={detail}
            variant="secondary"
            onPress={() => onAnswer(value)}
          />
        ))}
      </EmptyState>
      <AppText variant="footnote" style={layout.centeredText}>
        {`Your answer applies to every row of ${file.name}.`}
      </AppText>
    </StackScreen>
  );
}
