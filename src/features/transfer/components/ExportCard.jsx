import { View } from 'react-native';
import { AppText, Banner, Button, Card, Tag } from '#shared/components';
import { useAsyncAction } from '#shared/hooks';
import { useServices } from '#shared/services';
import { layout } from '#shared/theme';

/** `createFile()` resolves to the `{ name, mimeType, text }` for the share sheet. */
export function ExportCard({ title, format, description, contents, actionLabel, isDisabled, createFile }) {
  const { sharer } = useServices();
  const share = useAsyncAction(async () => sharer.shareTextFile(await createFile()));
  return (
    <View style={layout.stack}>
      <Card>
        <View style={layout.row}>
          <AppText role="heading" variant="heading" style={layout.fill}>
            {title}
          </AppText>
          <Tag label={format} />
        </View>
        <AppText variant="supporting">{description}</AppText>
        <AppText variant="label">{contents}</AppText>
        <Button
          label={actionLabel}
          icon="share"
          variant="secondary"
          isDisabled={isDisabled}
          isLoading={share.isRunning}
          onPress={share.run}
        />
      </Card>
      {share.error && (
        <Banner tone="error" message="Couldn't share the file. Free up some storage, then try again." />
      )}
    </View>
  );
}
