import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAnnouncement } from '#shared/hooks';
import { colors, layout } from '#shared/theme';
import { AppText } from '../AppText.jsx';
import { Banner } from '../Banner.jsx';
import { Button } from '../Button.jsx';
import { StackScreen } from '../layout/StackScreen.jsx';

// Measured from the caret. It clears the toolbar, the rest of the field and two lines of hint.
const KEYBOARD_OFFSET = 128;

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
  const { errors, isSubmitted } = form.formState;
  const firstErrorMessage = isSubmitted && findErrorMessage(errors);
  useAnnouncement(firstErrorMessage);

  const footer = (
    <>
      {saveError && <Banner tone="error" message={saveErrorMessage} />}
      {firstErrorMessage ? (
        <AppText aria-live="polite" variant="footnote" color={colors.error} style={layout.centeredText}>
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
      <View style={[StyleSheet.absoluteFill, styles.toolbarLayer, !isKeyboardVisible && styles.hidden]}>
        <KeyboardToolbar />
      </View>
    </FormProvider>
  );
}

// The invalid field may be scrolled out of view, so the footer repeats the first message.
function findErrorMessage(errors) {
  if (!errors) return undefined;
  if (typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}

const styles = StyleSheet.create({
  toolbarLayer: { pointerEvents: 'box-none' },
  // Hidden, not unmounted: the toolbar must receive the focus event that opens the keyboard.
  hidden: { display: 'none' },
});
