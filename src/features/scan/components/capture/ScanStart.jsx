import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, StackScreen, Tag } from '#shared/components';
import { useScanAllowanceLabel, useScansLeft } from '../../hooks/useScanAllowance.js';
import { SCAN_PROBLEMS } from '../../utils/scanProblems.js';
import { ProblemCard } from './ProblemCard.jsx';
import { QuotaCard } from './QuotaCard.jsx';
import { ScanGuide } from './ScanGuide.jsx';

/** The choice of Camera or Photo library, or what prevents a scan. `problem` is a key of SCAN_PROBLEMS. */
export function ScanStart({ title, draft, isNextPage, problem, banner, sources, onRetry }) {
  const navigation = useNavigation();
  const scansLeft = useScansLeft();
  const allowanceLabel = useScanAllowanceLabel();
  const { action, isUnanswered } = SCAN_PROBLEMS[problem] ?? {};
  const isOverQuota = scansLeft === 0 && !isNextPage && !isUnanswered;
  const canChoosePhoto = !isOverQuota && !isUnanswered && problem !== 'offline';

  const exitButtonProps = isNextPage
    ? { label: 'Back to review', onPress: navigation.goBack }
    : { label: 'Enter by hand', onPress: () => navigation.replace('LogSession', { draft }) };
  const footer = canChoosePhoto ? (
    <>
      <Button
        label="Camera"
        icon="camera"
        variant={action ? 'secondary' : 'primary'}
        onPress={sources.openCamera}
      />
      <Button label="Photo library" icon="image" variant="secondary" onPress={sources.openLibrary} />
      <Button variant="plain" isCompact {...exitButtonProps} />
    </>
  ) : (
    <Button variant="secondary" {...exitButtonProps} />
  );

  function renderContent() {
    if (isOverQuota) return <QuotaCard />;
    if (problem) return <ProblemCard problem={problem} onRetry={onRetry} />;
    return <ScanGuide isNextPage={isNextPage} />;
  }

  return (
    <StackScreen title={title} headerRight={!isNextPage && <Tag label={allowanceLabel} />} footer={footer}>
      {banner}
      <View aria-live="polite" style={styles.content}>
        {renderContent()}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
