import { FormProvider } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { colors, layout, sizes, spacing } from '#shared/theme';
import { AppText } from '../AppText.jsx';
import { Banner } from '../Banner.jsx';
import { Button } from '../Button.jsx';
import { StackScreen } from '../layout/StackScreen.jsx';

// Keeps the focused field one page margin above the keyboard toolbar.
const KEYBOARD_OFFSET = sizes.touchTarget + spacing.lg;

/** The frame of a form. `editForm` comes from `useEditForm`; fields find it through context. */
export function FormScreen({
  editForm,
  saveLabel = 'Save',
  saveErrorMessage = SAVE_FAILED_MESSAGE,
  children,
  ...screenProps
}) {
  const { form, save, isSaving, saveError } = editForm;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const firstErrorMessage = findErrorMessage(form.formState.errors);

  const footer = (
    <>
      {saveError && <Banner tone="error" message={saveErrorMessage} />}
      {form.formState.isSubmitted && firstErrorMessage ? (
        <AppText variant="footnote" color={colors.error} style={layout.centeredText}>
          {`Not saved. ${firstErrorMessage}`}
        </AppText>
      ) : null}
      <Button label={saveLabel} isLoading={isSaving} onPress={save} />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen isScrollable={false} footer={footer} {...screenProps}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.pageContent}
        >
          {children}
        </KeyboardAwareScrollView>
      </StackScreen>
      {/* Number pads have no return key, so the toolbar supplies Previous, Next and Done. */}
      {isKeyboardVisible && <KeyboardToolbar />}
    </FormProvider>
  );
}

// The invalid field may be scrolled out of view, so the footer repeats the first message.
function findErrorMessage(errors) {
  if (!errors) return undefined;
  if (typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}
