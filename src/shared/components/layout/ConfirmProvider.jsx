import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmContext } from '#shared/hooks';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Sheet } from './Sheet.jsx';

/** Shows the prompts that `useConfirm` requests. */
export function ConfirmProvider({ children }) {
  const [prompt, setPrompt] = useState(null);

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPrompt({ cancelLabel: 'Cancel', ...options, resolve }));
  }, []);

  function closePrompt(isConfirmed) {
    setPrompt(null);
    prompt.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {prompt && (
        <Sheet
          title={prompt.title}
          onClose={() => closePrompt(false)}
          footer={
            <>
              <Button
                label={prompt.confirmLabel}
                variant={prompt.isDestructive ? 'destructive' : 'primary'}
                onPress={() => closePrompt(true)}
              />
              <Button label={prompt.cancelLabel} variant="plain" onPress={() => closePrompt(false)} />
            </>
          }
        >
          <AppText variant="supporting">{prompt.message}</AppText>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
